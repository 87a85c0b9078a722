export const CardDetailScreen = () => null;
