import type { Listing } from '../../../src/domain/listing';
import { buildListingTokens } from '../../../src/domain/listingSearch';
import type { DocumentChange, ServerContext } from '../core/context';
import { readRow } from '../core/documents';

/** Follows an edited title. It indexes the stored title, because events arrive in any order. */
export async function reindexListing(
  { firestore }: ServerContext,
  { id, before, after }: DocumentChange<Listing>,
): Promise<void> {
  if (!before || !after || before.title === after.title) {
    return;
  }
  const reference = firestore.doc(`listings/${id}`);
  await firestore.runTransaction(async transaction => {
    const listing = await readRow<Listing>(reference, transaction);
    if (listing) {
      transaction.update(reference, { searchTokens: buildListingTokens(listing.title) });
    }
  });
}
