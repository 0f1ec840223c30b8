import { isDeepStrictEqual } from 'node:util';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../../src/domain/arrays';
import { toRow } from '../core/documents';

const DOCUMENTS_PER_TRANSACTION = 200;

/** Writes the fields that `getFields` returns to each matching document that they would change. */
export async function rewriteDocuments<Row extends object>(
  query: Query,
  getFields: (row: Row) => DocumentData,
): Promise<void> {
  const changedDocuments = (await query.get()).docs.filter(document => {
    const row = toRow<Row>(document);
    return !isDeepStrictEqual(row, { ...row, ...getFields(row) });
  });
  const references = changedDocuments.map(document => document.ref);
  for (const chunk of splitIntoChunks(references, DOCUMENTS_PER_TRANSACTION)) {
    // Another user can edit or delete a document after the query.
    await query.firestore.runTransaction(async transaction => {
      const documents = await transaction.getAll(...chunk);
      documents
        .filter(document => document.exists)
        .forEach(document => transaction.update(document.ref, getFields(toRow<Row>(document))));
    });
  }
}
