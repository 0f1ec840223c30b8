import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';
import type { PhotoPicker, PhotoPickResult, PhotoSource } from '../../../domain/interfaces/Device';
import { encodeJpeg } from './encodeJpeg';

/** A URI holds only the file name, because iOS moves the app's directories on each update. */
const LOCAL_URI_PATTERN = /^local:\/\/([\w-]+\.jpe?g)$/;

export function createPhotoPicker(): PhotoPicker {
  return {
    pickPhotos,
    getDisplayUri: uri => getPhotoFile(uri).uri,
    readBase64: async uri => getPhotoFile(uri).base64(),
    deletePhotos,
    clearPhotos,
  };
}

async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
  // The picker treats a selectionLimit of 0 as unlimited.
  if (maxCount < 1) {
    return { status: 'picked', uris: [] };
  }
  // The picker does not report a denied camera. The system photo library needs no permission.
  if (source === 'camera' && (await isCameraDenied())) {
    return { status: 'denied' };
  }

  const { assets = [], errorCode, errorMessage } = await launchPicker(source, maxCount);
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode) {
    throw new Error(`Photo picker failed: errorCode=${errorCode}, errorMessage=${errorMessage}`);
  }

  const sourceUris = assets.flatMap(asset => asset.uri ?? []);
  try {
    // Android's fallback document picker ignores selectionLimit.
    return { status: 'picked', uris: await storePhotos(sourceUris.slice(0, maxCount)) };
  } finally {
    sourceUris.filter(isTemporaryCopy).forEach(uri => deleteIfExists(new File(uri)));
  }
}

async function isCameraDenied(): Promise<boolean> {
  const status = await request(
    Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA,
  );
  return status === RESULTS.DENIED || status === RESULTS.BLOCKED;
}

function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePickerResponse> {
  if (source === 'camera') {
    return launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' });
  }
  return launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: maxCount,
    // Skips the picker's own HEIC conversion, since `encodeJpeg` converts every photo.
    assetRepresentationMode: 'current',
  });
}

/** Stores all photos or none, one at a time: a decoded photo can take 200 MB of memory. */
async function storePhotos(sourceUris: string[]): Promise<string[]> {
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });

  const uris: string[] = [];
  try {
    for (const sourceUri of sourceUris) {
      const file = await encodeJpeg(sourceUri);
      await file.move(directory);
      uris.push(`local://${file.name}`);
    }
    return uris;
  } catch (error) {
    await deletePhotos(uris);
    throw error;
  }
}

async function deletePhotos(uris: string[]): Promise<void> {
  const localUris = uris.filter(uri => LOCAL_URI_PATTERN.test(uri));
  localUris.map(getPhotoFile).forEach(deleteIfExists);
}

async function clearPhotos(): Promise<void> {
  deleteIfExists(getPhotoDirectory());
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** On Android, a URI outside the cache directory can be the user's original file. */
function isTemporaryCopy(sourceUri: string): boolean {
  return Platform.OS === 'ios' || sourceUri.startsWith(Paths.cache.uri);
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(uri: string): File {
  const fileName = LOCAL_URI_PATTERN.exec(uri)?.[1];
  if (!fileName) {
    throw new Error(`Invalid local photo URI: uri=${uri}`);
  }
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}
