import { onIdTokenChanged } from 'firebase/auth';
import { callFunction } from '../../data/callFunction';
import type { FirebaseClient } from '../../data/firebaseClient';
import type { PhotoPicker } from '../../domain/interfaces/Device';
import type { MediaStore } from '../../domain/interfaces/MediaStore';
import { parseMediaId } from '../../domain/media';

const UPLOAD_TIMEOUT_MS = 60_000;

/** Stores images through the `uploadMedia`, `removeMedia` and `getMedia` functions. */
export function createFunctionsMediaStore(
  client: FirebaseClient,
  photoPicker: Pick<PhotoPicker, 'readBase64'>,
): MediaStore {
  // Held here because a source must be available synchronously, to display cached images offline.
  let idToken: string | null = null;
  onIdTokenChanged(client.auth, async user => {
    idToken = null;
    idToken = (await user?.getIdToken().catch(() => null)) ?? null;
  });

  return {
    upload: async (localUri, kind, parentId) => {
      const request = { kind, parentId, base64: await photoPicker.readBase64(localUri) };
      return callFunction<{ url: string }>(client, 'uploadMedia', request, UPLOAD_TIMEOUT_MS);
    },
    remove: url => callFunction(client, 'removeMedia', { url }),
    getImageSource: (url, size) => {
      const mediaId = parseMediaId(url);
      if (!mediaId) {
        return null;
      }
      return {
        uri: `${client.functionsUrl}/getMedia?id=${mediaId}&size=${size}`,
        headers: idToken ? { Authorization: `Bearer ${idToken}` } : undefined,
        cacheKey: `${mediaId}-${size}`,
      };
    },
  };
}
