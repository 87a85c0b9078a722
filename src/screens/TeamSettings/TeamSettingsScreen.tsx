export const TeamSettingsScreen = () => null;
