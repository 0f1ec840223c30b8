import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';
import { createPhotoPicker } from '../../src/infrastructure/adapters/phone/createPhotoPicker';
import { File, fileContents, listFiles, Paths } from './fakeFileSystem';

const mockEncodeJpeg = jest.fn();

jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { CAMERA: 'ios.camera' }, ANDROID: { CAMERA: 'android.camera' } },
  RESULTS: { DENIED: 'denied', BLOCKED: 'blocked' },
  request: jest.fn(),
}));
jest.mock('../../src/infrastructure/adapters/phone/encodeJpeg', () => ({
  encodeJpeg: (sourceUri: string) => mockEncodeJpeg(sourceUri),
}));

const picker = createPhotoPicker();

async function encodeFakeJpeg(sourceUri: string): Promise<File> {
  const file = new File(Paths.cache, new File(sourceUri).name.replace('.heic', '.jpg'));
  file.write('jpeg');
  return file;
}

function selectPhotos(names: string[], directoryUri = Paths.cache.uri): void {
  const assets = names.map(name => ({ uri: `${directoryUri}/${name}.heic` }));
  assets.forEach(asset => new File(asset.uri).write('heic'));
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets });
  jest.mocked(launchCamera).mockResolvedValue({ assets });
}

async function storePhotos(names: string[]): Promise<void> {
  selectPhotos(names);
  await picker.pickPhotos('library', names.length);
}

beforeEach(() => {
  jest.clearAllMocks();
  fileContents.clear();
  mockEncodeJpeg.mockImplementation(encodeFakeJpeg);
});
afterEach(() => jest.restoreAllMocks());

describe('pickPhotos', () => {
  it('returns local URIs in the order of selection', async () => {
    selectPhotos(['b', 'a']);

    const result = await picker.pickPhotos('library', 4);

    expect(result).toEqual({ status: 'picked', uris: ['local://b.jpg', 'local://a.jpg'] });
  });

  it('returns no URIs when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await picker.pickPhotos('library', 4)).toEqual({ status: 'picked', uris: [] });
  });

  it('discards photos beyond maxCount', async () => {
    selectPhotos(['a', 'b']);

    expect(await picker.pickPhotos('library', 1)).toHaveProperty('uris', ['local://a.jpg']);
  });

  it('opens no picker when maxCount is 0', async () => {
    await picker.pickPhotos('library', 0);

    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  it('requests no permission for the library', async () => {
    await storePhotos(['a']);

    expect(request).not.toHaveBeenCalled();
  });

  it('returns the camera photo when the permission is granted', async () => {
    jest.mocked(request).mockResolvedValue('granted');
    selectPhotos(['a']);

    expect(await picker.pickPhotos('camera', 1)).toHaveProperty('uris', ['local://a.jpg']);
  });

  it.each(['denied', 'blocked'] as const)('reports a %s camera as denied', async status => {
    jest.mocked(request).mockResolvedValue(status);

    expect(await picker.pickPhotos('camera', 1)).toEqual({ status: 'denied' });
  });

  it('reports a permission error of the picker as denied', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'permission' });

    expect(await picker.pickPhotos('library', 1)).toEqual({ status: 'denied' });
  });

  it('rejects on any other error of the picker', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(picker.pickPhotos('library', 1)).rejects.toThrow('errorCode=others');
  });

  it("deletes the picker's temporary copies", async () => {
    await storePhotos(['a']);

    expect(listFiles(Paths.cache.uri)).toEqual([]);
  });

  it('keeps an Android source file outside the cache directory', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    selectPhotos(['a'], 'file:///sdcard');

    await picker.pickPhotos('library', 1);

    expect(listFiles('file:///sdcard')).toHaveLength(1);
  });

  it('stores no photo when one fails to encode', async () => {
    selectPhotos(['a', 'b']);
    mockEncodeJpeg
      .mockImplementationOnce(encodeFakeJpeg)
      .mockRejectedValueOnce(new Error('Corrupt'));

    await expect(picker.pickPhotos('library', 2)).rejects.toThrow('Corrupt');

    expect(listFiles(Paths.document.uri)).toEqual([]);
  });
});

describe('stored photos', () => {
  it('resolves a URI against the current document directory', () => {
    jest.replaceProperty(Paths.document, 'uri', 'file:///updated');

    expect(picker.getDisplayUri('local://a.jpg')).toBe('file:///updated/photos/a.jpg');
  });

  it('reads the encoded photo as base64', async () => {
    await storePhotos(['a']);

    expect(await picker.readBase64('local://a.jpg')).toBe(Buffer.from('jpeg').toString('base64'));
  });

  it('rejects a URI outside the photo directory', async () => {
    await expect(picker.readBase64('local://../a.jpg')).rejects.toThrow('Invalid local photo URI');
  });

  it('deletes only the given photos', async () => {
    await storePhotos(['a', 'b']);

    await picker.deletePhotos(['local://a.jpg']);

    expect(listFiles(Paths.document.uri)).toEqual([picker.getDisplayUri('local://b.jpg')]);
  });

  it.each(['local://missing.jpg', 'media://uploaded'])('ignores %s when deleting', async uri => {
    await expect(picker.deletePhotos([uri])).resolves.toBeUndefined();
  });

  it('clears every photo', async () => {
    await storePhotos(['a', 'b']);

    await picker.clearPhotos();

    expect(listFiles(Paths.document.uri)).toEqual([]);
  });

  it('clears the caches of downloaded images', async () => {
    await picker.clearPhotos();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
