import { readRow, readRows } from '../../functions/src/core/documents';
import { firestore } from './server';

/** Returns the document with its id and with times in milliseconds, as handlers receive it. */
export function readDocument(path) {
  return readRow(firestore.doc(path));
}

/** Returns the documents whose fields equal `filters`. */
export function findDocuments(collectionName, filters) {
  const query = Object.entries(filters).reduce(
    (filtered, [name, value]) => filtered.where(name, '==', value),
    firestore.collection(collectionName),
  );
  return readRows(query);
}

export async function writeDocument(path, data) {
  await firestore.doc(path).set(data);
  return readDocument(path);
}
