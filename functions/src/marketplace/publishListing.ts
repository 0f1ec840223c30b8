import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { listingContentSchema, type Listing } from '../../../src/domain/listing';
import { buildListingTokens } from '../../../src/domain/listingSearch';
import type { Complex } from '../../../src/domain/property';
import { idSchema } from '../../../src/domain/schema';
import { requireMember, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { consumeDailyLimit } from '../core/dailyLimit';
import { readRow } from '../core/documents';
import { parseInput } from '../core/input';
import { requireOwnImages } from '../media/requireOwnImages';

const requestSchema = listingContentSchema.shape({ id: idSchema });

export async function handlePublishListing(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  await context.firestore.runTransaction(async transaction => {
    // Read in the transaction, so that no listing is created after its seller's removal.
    const member = await requireMember(context, userId, transaction);
    const { id, ...content } = parseInput(requestSchema, data);
    requireOwnImages(content.photoUrls, { uploaderId: userId, kind: 'listings', parentId: id });

    const reference = context.firestore.doc(`listings/${id}`);
    const existing = await readRow<Listing>(reference, transaction);
    if (existing?.sellerId === userId) {
      return;
    }
    if (existing) {
      throw new AppError('permission-denied', `Listing has another seller: id=${id}`);
    }

    const { complexId } = member;
    const { currency } = await requireRow<Complex>(context, complexId, `complexes/${complexId}`);
    await consumeDailyLimit(context, transaction, member, 'publications');
    transaction.create(reference, {
      ...content,
      complexId,
      sellerId: userId,
      currency,
      status: 'open',
      hidden: false,
      isRemoved: false,
      searchTokens: buildListingTokens(content.title),
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}
