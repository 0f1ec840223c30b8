import { array, object } from 'yup';
import { ROSTER_LIMITS } from '../../../src/domain/roster';
import { idSchema } from '../../../src/domain/schema';
import { requireManager } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';

const requestSchema = object({
  retainedIds: array(idSchema).required().max(ROSTER_LIMITS.maxRowCount),
});

/** The last step of an import: deletes the complex's entries that are not in `retainedIds`. */
export async function handlePruneRoster(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { firestore } = context;
  const { complexId } = await requireManager(context, userId);
  const retainedIds = new Set(parseInput(requestSchema, data).retainedIds);
  const entries = firestore.collection('roster').where('complexId', '==', complexId);
  const snapshot = await entries.select().get();
  const writer = firestore.bulkWriter();
  const deletions = snapshot.docs
    .filter(document => !retainedIds.has(document.id))
    .map(document => writer.delete(document.ref));
  await Promise.all([...deletions, writer.close()]);
}
