export const PhotoViewerScreen = () => null;
