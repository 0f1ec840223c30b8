import { isDeepStrictEqual } from 'node:util';
import type { DocumentData, Query } from 'firebase-admin/firestore';
import { readRow, toRow } from '../core/documents';

/** Writes the fields that `getFields` returns to each matching document that they would change. */
export async function rewriteDocuments<Row extends object>(
  query: Query,
  getFields: (row: Row) => DocumentData,
): Promise<void> {
  const changedDocuments = (await query.get()).docs.filter(document => {
    const row = toRow<Row>(document);
    return !isDeepStrictEqual(row, { ...row, ...getFields(row) });
  });
  for (const { ref } of changedDocuments) {
    // Another user can edit or delete the document after the query.
    await query.firestore.runTransaction(async transaction => {
      const row = await readRow<Row>(ref, transaction);
      if (row) {
        transaction.update(ref, getFields(row));
      }
    });
  }
}
