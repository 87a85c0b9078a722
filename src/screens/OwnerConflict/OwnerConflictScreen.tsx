export const OwnerConflictScreen = () => null;
