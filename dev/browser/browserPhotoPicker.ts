import { createId } from '../../src/domain/ids';
import type { PhotoPicker } from '../../src/domain/interfaces/Device';
import { IMAGE_LIMITS } from '../../src/domain/media';
import { pickFiles } from './pickFiles';

const URI_PREFIX = 'local://';

async function storePhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, IMAGE_LIMITS.maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = document.createElement('canvas');
  canvas.width = bitmap.width * scale;
  canvas.height = bitmap.height * scale;
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const uri = URI_PREFIX + createId();
  sessionStorage.setItem(uri, canvas.toDataURL('image/jpeg', 0.7));
  return uri;
}

export function createBrowserPhotoPicker(deniedPermissions: string[]): PhotoPicker {
  const getDisplayUri = (uri: string) => sessionStorage.getItem(uri) ?? '';
  const deletePhotos = async (uris: string[]) =>
    uris.forEach(uri => sessionStorage.removeItem(uri));
  return {
    getDisplayUri,
    deletePhotos,
    pickPhotos: async (source, maxCount) => {
      if (deniedPermissions.includes(source)) {
        return { status: 'denied' };
      }
      const files = (await pickFiles('image/*', maxCount > 1)).slice(0, maxCount);
      return { status: 'picked', uris: await Promise.all(files.map(storePhoto)) };
    },
    readBase64: async uri => getDisplayUri(uri).split(',')[1] ?? '',
    clearPhotos: () =>
      deletePhotos(Object.keys(sessionStorage).filter(key => key.startsWith(URI_PREFIX))),
  };
}
