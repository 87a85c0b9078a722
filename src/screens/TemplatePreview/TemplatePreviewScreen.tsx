export const TemplatePreviewScreen = () => null;
