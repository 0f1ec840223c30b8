import type { MediaKind } from './interfaces/MediaStore';

export const IMAGE_LIMITS = {
  maxSidePixels: 1600,
  maxUploadBytes: 2 * 1024 * 1024,
};

export const MEDIA_KINDS: MediaKind[] = [
  'announcements',
  'posts',
  'listings',
  'lostFoundItems',
  'maintenanceRequests',
];

const MEDIA_URL_PATTERN = /^media:\/\/([\w-]+\.[0-9a-f]+)$/;

export interface MediaOwner {
  uploaderId: string;
  kind: MediaKind;
  parentId: string;
}

/** The id names the uploader and the parent, so the rules check ownership without a read. */
export function buildMediaId(owner: MediaOwner, contentHash: string): string {
  return `${owner.uploaderId}-${owner.kind}-${owner.parentId}.${contentHash}`;
}

export function buildMediaUrl(mediaId: string): string {
  return `media://${mediaId}`;
}

export function parseMediaId(url: string): string | null {
  return MEDIA_URL_PATTERN.exec(url)?.[1] ?? null;
}

/** Only `media://` URLs are ever loaded from the server, so only they can have a wrong owner. */
export function canAttachImage(url: string, owner: MediaOwner): boolean {
  return !url.startsWith('media://') || url.startsWith(buildMediaUrl(buildMediaId(owner, '')));
}
