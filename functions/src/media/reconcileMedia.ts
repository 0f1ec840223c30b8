import type { MediaKind } from '../../../src/domain/interfaces/MediaStore';
import { buildMediaUrl } from '../../../src/domain/media';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow, readRows } from '../core/documents';
import { getImageUrls, METADATA_FIELDS, type MediaParent, type StoredMedia } from './storedMedia';

/** Keeps the images that the parent or an open report on it references, and deletes the detached. */
export async function reconcileMedia(
  { firestore }: ServerContext,
  kind: MediaKind,
  parentId: string,
): Promise<void> {
  const mediaQuery = firestore
    .collection('media')
    .where('kind', '==', kind)
    .where('parentId', '==', parentId)
    .select(...METADATA_FIELDS);
  const openReportsQuery = firestore
    .collection('reports')
    .where('targetId', '==', parentId)
    .where('status', '==', 'open');

  await firestore.runTransaction(async transaction => {
    const parent = await readRow<MediaParent>(firestore.doc(`${kind}/${parentId}`), transaction);
    const reports = await readRows<{ evidence: MediaParent }>(openReportsQuery, transaction);
    const holders = [parent, ...reports.map(report => report.evidence)];
    const referencedUrls = holders.flatMap(getImageUrls);

    for (const media of await readRows<StoredMedia>(mediaQuery, transaction)) {
      const reference = firestore.doc(`media/${media.id}`);
      const isReferenced = referencedUrls.includes(buildMediaUrl(media.id));
      const wasAttached = media.expiresAt === null;
      if (isReferenced && !wasAttached) {
        transaction.update(reference, { expiresAt: null });
      } else if (!isReferenced && wasAttached) {
        transaction.delete(reference);
      }
    }
  });
}

export async function reconcileChangedMedia(
  context: ServerContext,
  kind: MediaKind,
  { id, before, after }: DocumentChange<MediaParent>,
): Promise<void> {
  if (getImageUrls(before).join() !== getImageUrls(after).join()) {
    await reconcileMedia(context, kind, id);
  }
}
