import type { MediaOwner } from '../../../src/domain/media';

/** A `media` document, without its `full` and `thumbnail` bytes. */
export interface StoredMedia extends MediaOwner {
  id: string;
  complexId: string;
  /** Null once the parent references the image. Until then, the TTL policy deletes it. */
  expiresAt: number | null;
}

export const METADATA_FIELDS = ['complexId', 'uploaderId', 'kind', 'parentId', 'expiresAt'];

/** The fields of a document with images that determine access to them. */
export interface MediaParent {
  complexId: string;
  imageUrls?: string[];
  photoUrls?: string[];
  hidden?: boolean;
  towerIds?: string[];
}

export function getImageUrls(parent: MediaParent | null): string[] {
  return parent?.imageUrls ?? parent?.photoUrls ?? [];
}
