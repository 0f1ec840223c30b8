/** The collection of the document that an image belongs to. */
export type MediaKind =
  'announcements' | 'posts' | 'listings' | 'lostFoundItems' | 'maintenanceRequests';

export type ImageSize = 'thumbnail' | 'full';

export interface ImageSource {
  uri: string;
  headers?: Record<string, string>;
  cacheKey?: string;
}

export interface MediaStore {
  /** Uploading the same image for the same `parentId` again returns the same URL. */
  upload(localUri: string, kind: MediaKind, parentId: string): Promise<{ url: string }>;
  /** Deletes an upload that no document references. */
  remove(url: string): Promise<void>;
  /** Returns null for a URL that this store did not issue. */
  getImageSource(url: string, size: ImageSize): ImageSource | null;
}
