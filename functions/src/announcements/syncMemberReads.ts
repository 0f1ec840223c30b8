import type { Membership } from '../../../src/domain/membership';
import { deleteMatchingDocuments } from '../core/bulkWrites';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';

/** Read counts are aggregated by the read's `towerId`, so reads follow a move and a removal. */
export async function syncMemberReads(
  { firestore }: ServerContext,
  { id: userId, before, after }: DocumentChange<Membership>,
): Promise<void> {
  const isUnchanged = after?.status === 'approved' && after.towerId === before?.towerId;
  if (before?.status !== 'approved' || isUnchanged) {
    return;
  }
  const membership = await readRow<Membership>(firestore.doc(`memberships/${userId}`));
  const reads = firestore.collection('announcementReads').where('userId', '==', userId);
  if (membership?.status !== 'approved') {
    await deleteMatchingDocuments(reads);
    return;
  }
  const { docs } = await reads.select().get();
  const writer = firestore.bulkWriter();
  const updates = docs.map(read => writer.update(read.ref, { towerId: membership.towerId }));
  await Promise.all([...updates, writer.close()]);
}
