import { isDeepStrictEqual } from 'node:util';
import { readRow, toRow } from '../../functions/src/core/documents';
import { firestore } from './server';

/** Returns the document with its id and with times in milliseconds, as handlers receive it. */
export function readDocument(path) {
  return readRow(firestore.doc(path));
}

/** Returns the documents whose fields equal `filters`. */
export async function findDocuments(collectionName, filters) {
  // Only the first filter is sent, so that tests add nothing to the composite index check.
  const [firstFilter, ...otherFilters] = Object.entries(filters);
  const collection = firestore.collection(collectionName);
  const query = firstFilter ? collection.where(firstFilter[0], '==', firstFilter[1]) : collection;
  const isMatch = document =>
    otherFilters.every(([name, value]) => isDeepStrictEqual(document.get(name), value));
  return (await query.get()).docs.filter(isMatch).map(toRow);
}

export async function writeDocument(path, data) {
  await firestore.doc(path).set(data);
  return readDocument(path);
}
