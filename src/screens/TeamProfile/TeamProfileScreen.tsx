export const TeamProfileScreen = () => null;
