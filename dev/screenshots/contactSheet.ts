import sharp from 'sharp';
import { splitIntoChunks } from '../../src/domain/arrays';

const COLUMN_COUNT = 5;
const GAP = 16;

/** Lays screenshots side by side, in files named `<outputPrefix>-<n>.png`. */
export async function writeContactSheets(
  imagePaths: string[],
  { width, height }: { width: number; height: number },
  outputPrefix: string,
): Promise<void> {
  for (const [sheetIndex, paths] of splitIntoChunks(imagePaths, COLUMN_COUNT).entries()) {
    const tiles = await Promise.all(
      paths.map(async (imagePath, index) => ({
        input: await sharp(imagePath).resize(width, height).toBuffer(),
        left: GAP + index * (width + GAP),
        top: GAP,
      })),
    );
    const size = { width: GAP + paths.length * (width + GAP), height: height + 2 * GAP };
    await sharp({ create: { ...size, channels: 3, background: '#94A3B8' } })
      .composite(tiles)
      .toFile(`${outputPrefix}-${sheetIndex + 1}.png`);
  }
}
