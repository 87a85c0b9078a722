export const EventDetailScreen = () => null;
