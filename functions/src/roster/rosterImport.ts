import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../src/domain/errors';
import { requireManager } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';

/** Returns the id of a new import, which supersedes any unfinished import of the complex. */
export async function handleStartRosterImport(
  context: ServerContext,
  { userId }: CallRequest,
): Promise<string> {
  const { complexId } = await requireManager(context, userId);
  const importId = randomUUID();
  await context.firestore.doc(`rosterImports/${complexId}`).set({ complexId, importId });
  return importId;
}

/** Runs `writeEntries` in a transaction that commits only while `importId` is the latest import. */
export function runImportTransaction(
  { firestore }: ServerContext,
  { complexId, importId }: { complexId: string; importId: string },
  writeEntries: (transaction: Transaction) => void,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const latestImport = await transaction.get(firestore.doc(`rosterImports/${complexId}`));
    if (latestImport.get('importId') !== importId) {
      throw new AppError(
        'failed-precondition',
        `Roster import is superseded: complexId=${complexId}, importId=${importId}`,
        'The roster was just changed from another phone. Check it before you try again.',
      );
    }
    writeEntries(transaction);
  });
}
