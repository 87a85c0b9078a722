export const ProfileLoadingScreen = () => null;
