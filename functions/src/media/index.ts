import { onRequest } from 'firebase-functions/v2/https';
import type { MediaKind } from '../../../src/domain/interfaces/MediaStore';
import { defineCallable, defineWriteTrigger, serverContext } from '../core/wiring';
import { serveMedia } from './getMedia';
import { reconcileChangedMedia } from './reconcileMedia';
import { handleRemoveMedia } from './removeMedia';
import type { MediaParent } from './storedMedia';
import { handleUploadMedia } from './uploadMedia';

function defineMediaTrigger(kind: MediaKind) {
  return defineWriteTrigger<MediaParent>(kind, (context, change) =>
    reconcileChangedMedia(context, kind, change),
  );
}

export const uploadMedia = defineCallable(handleUploadMedia, { memory: '1GiB' });
export const removeMedia = defineCallable(handleRemoveMedia);
export const getMedia = onRequest({ cors: true }, (request, response) =>
  serveMedia(serverContext, request, response),
);

export const syncAnnouncementMedia = defineMediaTrigger('announcements');
export const syncPostMedia = defineMediaTrigger('posts');
export const syncListingMedia = defineMediaTrigger('listings');
export const syncLostFoundMedia = defineMediaTrigger('lostFoundItems');
export const syncRequestMedia = defineMediaTrigger('maintenanceRequests');
