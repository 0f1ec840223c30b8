import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { IMAGE_LIMITS } from '../../../domain/media';

const JPEG_QUALITIES = [0.8, 0.6, 0.4];

/**
 * Writes a JPEG within `IMAGE_LIMITS` to the cache directory. Decoding applies the EXIF
 * orientation and encoding writes no metadata, so even a small JPEG is re-encoded.
 */
export async function encodeJpeg(sourceUri: string): Promise<File> {
  const image = await renderWithinSideLimit(sourceUri);
  try {
    for (const quality of JPEG_QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(uri);
      if (file.size <= IMAGE_LIMITS.maxUploadBytes) {
        return file;
      }
      file.delete();
    }
  } finally {
    image.release();
  }
  throw new Error(
    `JPEG exceeds maxUploadBytes=${IMAGE_LIMITS.maxUploadBytes}: sourceUri=${sourceUri}`,
  );
}

async function renderWithinSideLimit(sourceUri: string): Promise<ImageRef> {
  const { maxSidePixels } = IMAGE_LIMITS;
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    // The picker's width and height can ignore the EXIF orientation; the decoded image's do not.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxSidePixels) {
      return original;
    }
    original.release();
    context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}
