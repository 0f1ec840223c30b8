import type { Sharp } from 'sharp';
import { AppError } from '../../../src/domain/errors';
import type { ImageSize } from '../../../src/domain/interfaces/MediaStore';
import { IMAGE_LIMITS } from '../../../src/domain/media';

const MAX_INPUT_PIXELS = 25_000_000;
const JPEG_QUALITIES = [80, 60, 40, 20];
// Both encodings share one document, which holds at most 1 MiB.
const ENCODINGS: Record<ImageSize, { maxSidePixels: number; maxBytes: number }> = {
  full: { maxSidePixels: IMAGE_LIMITS.maxSidePixels, maxBytes: 880_000 },
  thumbnail: { maxSidePixels: 640, maxBytes: 140_000 },
};

async function encodeJpeg(image: Sharp, size: ImageSize): Promise<Buffer> {
  const { maxSidePixels, maxBytes } = ENCODINGS[size];
  const resized = image
    .clone()
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true });
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await resized.jpeg({ quality }).toBuffer();
    if (jpeg.length <= maxBytes) {
      return jpeg;
    }
  }
  throw new Error(`JPEG exceeds its limit at every quality: size=${size}, maxBytes=${maxBytes}`);
}

/** Returns upright JPEGs without metadata. */
export async function encodeImage(input: Buffer): Promise<Record<ImageSize, Buffer>> {
  // Required here so that the other functions do not load it at cold start.
  const sharp: typeof import('sharp').default = require('sharp');
  try {
    const image = sharp(input, { limitInputPixels: MAX_INPUT_PIXELS });
    const { format } = await image.metadata();
    if (format !== 'jpeg' && format !== 'png') {
      throw new Error(`Unsupported format=${format}`);
    }
    const upright = image.autoOrient().flatten({ background: 'white' });
    const [full, thumbnail] = await Promise.all([
      encodeJpeg(upright, 'full'),
      encodeJpeg(upright, 'thumbnail'),
    ]);
    return { full, thumbnail };
  } catch (error) {
    throw new AppError(
      'invalid-argument',
      `Invalid image: byteCount=${input.length}, cause=${String(error)}`,
      "One of the photos can't be used. Remove it and pick another.",
    );
  }
}
