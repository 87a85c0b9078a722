export const CardEditorScreen = () => null;
