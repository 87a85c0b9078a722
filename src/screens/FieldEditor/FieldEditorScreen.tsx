export const FieldEditorScreen = () => null;
