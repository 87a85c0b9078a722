export const EventsScreen = () => null;
