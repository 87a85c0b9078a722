import {
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PIXELS,
  PHOTO_MAX_BYTES,
} from '../../../src/domain/photo';
import {ServiceError} from '../../../src/services/serviceError';
import {extractBase64} from './photoFiles';

const decodeImage = async (file: File) => {
  try {
    return await createImageBitmap(file);
  } catch (cause) {
    throw new ServiceError('invalid-argument', `Cannot decode ${file.name}`, {
      reason: 'imageUnreadable',
      cause,
    });
  }
};

/** Scales the image down to PHOTO_LONG_EDGE_PIXELS, and never up. */
export const convertToJpeg = async (file: File) => {
  const image = await decodeImage(file);
  const longEdge = Math.max(image.width, image.height);
  const scale = Math.min(1, PHOTO_LONG_EDGE_PIXELS / longEdge);
  const width = Math.max(1, Math.round(image.width * scale));
  const height = Math.max(1, Math.round(image.height * scale));

  const canvas = document.createElement('canvas');
  canvas.width = width;
  canvas.height = height;
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  image.close();

  const base64 = extractBase64(
    canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY),
  );
  const byteCount = atob(base64).length;
  if (byteCount > PHOTO_MAX_BYTES) {
    throw new ServiceError(
      'out-of-range',
      `JPEG of ${byteCount} bytes exceeds ${PHOTO_MAX_BYTES} bytes`,
      {reason: 'imageTooLarge'},
    );
  }
  return {base64, width, height};
};
