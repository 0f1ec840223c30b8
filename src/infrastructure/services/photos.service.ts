import { AppError, getErrorCode } from '../../domain/errors';
import type { PhotoPickResult, PhotoSource } from '../../domain/interfaces/Device';
import type { ImageSize, ImageSource, MediaKind } from '../../domain/interfaces/MediaStore';
import type { Dependencies } from '../dependencies';

/** A draft's photo is on the device; any other URI belongs to the media store. */
function isLocalUri(uri: string): boolean {
  return uri.startsWith('local://');
}

export function createPhotosService({ device: { photoPicker }, mediaStore }: Dependencies) {
  async function uploadPhoto(uri: string, kind: MediaKind, parentId: string): Promise<string> {
    try {
      return (await mediaStore.upload(uri, kind, parentId)).url;
    } catch (error) {
      if (error instanceof AppError && error.userMessage) {
        throw error;
      }
      throw new AppError(
        'unavailable',
        `Upload failed: kind=${kind}, parentId=${parentId}, code=${getErrorCode(error)}`,
        "A photo didn't upload. Everything is still here, so you can try again.",
      );
    }
  }

  /** A copy that cannot be deleted now is deleted at sign-out. */
  async function discardPhotos(uris: string[]): Promise<void> {
    await photoPicker.deletePhotos(uris.filter(isLocalUri)).catch(() => {});
  }

  return {
    discardPhotos,

    pickPhotos(source: PhotoSource, maxCount: number): Promise<PhotoPickResult> {
      return photoPicker.pickPhotos(source, maxCount);
    },

    getImageSource(uri: string, size: ImageSize): ImageSource | null {
      return isLocalUri(uri)
        ? { uri: photoPicker.getDisplayUri(uri) }
        : mediaStore.getImageSource(uri, size);
    },

    /** Uploads the local photos, passes all URLs to `saveParent`, then deletes the local copies. */
    async saveWithPhotos(
      { kind, parentId, uris }: { kind: MediaKind; parentId: string; uris: string[] },
      saveParent: (urls: string[]) => Promise<void>,
    ): Promise<void> {
      const urls = await Promise.all(
        uris.map(uri => (isLocalUri(uri) ? uploadPhoto(uri, kind, parentId) : uri)),
      );
      // The same photo picked twice uploads to the same URL.
      await saveParent([...new Set(urls)]);
      await discardPhotos(uris);
    },
  };
}
