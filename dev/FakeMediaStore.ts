import type { ImageSource, MediaKind, MediaStore } from '../src/domain/interfaces/MediaStore';

/** Keeps uploads in memory. Set `failureCount` to make that many uploads fail. */
export class FakeMediaStore implements MediaStore {
  readonly localUrisByUrl = new Map<string, string>();
  failureCount = 0;

  async upload(localUri: string, kind: MediaKind, parentId: string): Promise<{ url: string }> {
    if (this.failureCount > 0) {
      this.failureCount -= 1;
      throw new Error(`Simulated upload failure: localUri=${localUri}`);
    }
    const url = `fake://${kind}-${parentId}-${encodeURIComponent(localUri)}`;
    this.localUrisByUrl.set(url, localUri);
    return { url };
  }

  async remove(url: string): Promise<void> {
    this.localUrisByUrl.delete(url);
  }

  getImageSource(url: string): ImageSource | null {
    return this.localUrisByUrl.has(url) ? { uri: url } : null;
  }
}
