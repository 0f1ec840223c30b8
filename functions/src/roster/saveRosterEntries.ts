import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { array, object } from 'yup';
import { getResidenceKey, type Residence } from '../../../src/domain/membership';
import type { Tower } from '../../../src/domain/property';
import {
  ROSTER_LIMITS,
  rosterEntryInputSchema,
  type RosterEntryInput,
} from '../../../src/domain/roster';
import { idSchema } from '../../../src/domain/schema';
import { foldText } from '../../../src/domain/search';
import { requireManager, requireRow } from '../core/authorization';
import type { CallRequest, ServerContext } from '../core/context';
import { parseInput } from '../core/input';
import { runImportTransaction } from './rosterImport';

const requestSchema = object({
  importId: idSchema,
  entries: array(rosterEntryInputSchema.required())
    .required()
    .min(1)
    .max(ROSTER_LIMITS.uploadChunkSize),
});

/** The id depends on the e-mail and the residence, so a repeated import finds the same document. */
export function getRosterEntryId(complexId: string, entry: Residence & { email: string }): string {
  const identity = JSON.stringify([complexId, entry.email.toLowerCase(), getResidenceKey(entry)]);
  return createHash('sha256').update(identity).digest('hex').slice(0, 32);
}

export function buildRosterDocument(complexId: string, entry: RosterEntryInput) {
  return {
    id: getRosterEntryId(complexId, entry),
    data: { ...entry, complexId, sortName: foldText(entry.displayName) },
  };
}

/** Writes the entries that are new or changed, and returns the ids of all of them. */
export async function handleSaveRosterEntries(
  context: ServerContext,
  { userId, data }: CallRequest,
): Promise<string[]> {
  const { firestore } = context;
  const { complexId } = await requireManager(context, userId);
  const { importId, entries } = parseInput(requestSchema, data);
  const towerIds = [...new Set(entries.map(entry => entry.towerId))];
  await Promise.all(towerIds.map(id => requireRow<Tower>(context, complexId, `towers/${id}`)));

  const roster = firestore.collection('roster');
  const documents = entries.map(entry => buildRosterDocument(complexId, entry));
  const snapshots = await firestore.getAll(...documents.map(({ id }) => roster.doc(id)));
  const changedDocuments = documents.filter(
    (document, index) => !isDeepStrictEqual(snapshots[index]?.data(), document.data),
  );
  await runImportTransaction(context, { complexId, importId }, transaction =>
    changedDocuments.forEach(document => transaction.set(roster.doc(document.id), document.data)),
  );
  return documents.map(({ id }) => id);
}
