export const TeamSetupScreen = () => null;
