export const SyncStatusScreen = () => null;
