import { ACTIVE_LISTING_STATUSES } from '../../../src/domain/listing';
import type { Membership } from '../../../src/domain/membership';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';

export async function withdrawRemovedMemberListings(
  { firestore }: ServerContext,
  { id: userId, after }: DocumentChange<Membership>,
): Promise<void> {
  if (after?.status !== 'removed') {
    return;
  }
  const activeListings = firestore
    .collection('listings')
    .where('sellerId', '==', userId)
    .where('status', 'in', ACTIVE_LISTING_STATUSES)
    .select();

  await firestore.runTransaction(async transaction => {
    const current = await readRow<Membership>(firestore.doc(`memberships/${userId}`), transaction);
    // The event can arrive after the member was approved again.
    if (current?.status === 'approved') {
      return;
    }
    for (const listing of (await transaction.get(activeListings)).docs) {
      transaction.update(listing.ref, { status: 'withdrawn' });
    }
  });
}
