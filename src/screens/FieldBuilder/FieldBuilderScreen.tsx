export const FieldBuilderScreen = () => null;
