export const PhotoCaptureScreen = () => null;
