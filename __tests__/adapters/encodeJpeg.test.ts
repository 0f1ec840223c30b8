import { IMAGE_LIMITS } from '../../src/domain/media';
import { encodeJpeg } from '../../src/infrastructure/adapters/phone/encodeJpeg';
import { fileContents, listFiles, Paths } from './fakeFileSystem';

const mockManipulate = jest.fn();

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockManipulate() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SOURCE_URI = 'file:///photo.heic';
const { maxSidePixels, maxUploadBytes } = IMAGE_LIMITS;

/** Each successive save writes the next entry of `byteCounts`. */
function mockImage({ width = 800, height = 600, byteCounts = [1] }) {
  const saveAsync = jest.fn(async ({ compress }: { compress: number }) => {
    const uri = `file:///cache/quality-${compress}.jpg`;
    fileContents.set(uri, Buffer.alloc(byteCounts.shift() ?? 0));
    return { uri };
  });
  const resize = jest.fn();
  mockManipulate.mockReturnValue({
    resize,
    release: jest.fn(),
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  });
  return { resize, saveAsync };
}

beforeEach(() => fileContents.clear());

it('limits the width of a landscape image', async () => {
  const { resize } = mockImage({ width: 4000, height: 3000 });

  await encodeJpeg(SOURCE_URI);

  expect(resize).toHaveBeenCalledWith({ width: maxSidePixels });
});

it('limits the height of a portrait image', async () => {
  const { resize } = mockImage({ width: 1200, height: maxSidePixels + 1 });

  await encodeJpeg(SOURCE_URI);

  expect(resize).toHaveBeenCalledWith({ height: maxSidePixels });
});

it('does not resize an image at the side limit', async () => {
  const { resize } = mockImage({ width: maxSidePixels });

  await encodeJpeg(SOURCE_URI);

  expect(resize).not.toHaveBeenCalled();
});

it('re-encodes an image that is already within the limits', async () => {
  const { saveAsync } = mockImage({});

  await encodeJpeg(SOURCE_URI);

  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('lowers the quality until the file fits maxUploadBytes', async () => {
  mockImage({ byteCounts: [maxUploadBytes + 1, maxUploadBytes] });

  const file = await encodeJpeg(SOURCE_URI);

  expect(file.name).toBe('quality-0.6.jpg');
});

it('deletes an oversized attempt', async () => {
  mockImage({ byteCounts: [maxUploadBytes + 1, 1] });

  const file = await encodeJpeg(SOURCE_URI);

  expect(listFiles(Paths.cache.uri)).toEqual([file.uri]);
});

it('rejects an image that exceeds maxUploadBytes at every quality', async () => {
  mockImage({ byteCounts: Array(3).fill(maxUploadBytes + 1) });

  await expect(encodeJpeg(SOURCE_URI)).rejects.toThrow('exceeds maxUploadBytes');
});
