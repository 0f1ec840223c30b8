import { array, object } from 'yup';
import { splitIntoChunks } from '../../../src/domain/arrays';
import { ROSTER_LIMITS } from '../../../src/domain/roster';
import { idSchema } from '../../../src/domain/schema';
import { requireManager } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';
import { runImportTransaction } from './rosterImport';

const requestSchema = object({
  importId: idSchema,
  retainedIds: array(idSchema).required().max(ROSTER_LIMITS.maxRowCount),
});

/** The last step of an import: deletes the complex's entries that are not in `retainedIds`. */
export async function handlePruneRoster(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<void> {
  const { firestore } = context;
  const { complexId } = await requireManager(context, userId);
  const { importId, retainedIds } = parseInput(requestSchema, data);
  const retainedIdSet = new Set(retainedIds);
  const entries = firestore.collection('roster').where('complexId', '==', complexId);
  const snapshot = await entries.select().get();
  const obsoleteDocuments = snapshot.docs.filter(document => !retainedIdSet.has(document.id));
  const chunks = splitIntoChunks(obsoleteDocuments, ROSTER_LIMITS.uploadChunkSize);
  // With nothing to delete, one empty transaction still reports a superseded import.
  for (const chunk of chunks.length > 0 ? chunks : [[]]) {
    await runImportTransaction(context, { complexId, importId }, transaction =>
      chunk.forEach(document => transaction.delete(document.ref)),
    );
  }
}
