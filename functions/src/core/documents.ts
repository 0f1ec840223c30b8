import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import { convertTimestamps } from '../../../src/domain/timestamps';

/** The rules and the callables validated the document when it was written. */
export function toRow<Row>(snapshot: DocumentSnapshot): Row {
  return { ...convertTimestamps(snapshot.data() ?? {}), id: snapshot.id } as Row;
}

export function toOptionalRow<Row>(snapshot: DocumentSnapshot | undefined): Row | null {
  return snapshot?.exists ? toRow<Row>(snapshot) : null;
}

export async function readRow<Row>(
  reference: DocumentReference,
  transaction?: Transaction,
): Promise<Row | null> {
  return toOptionalRow<Row>(await (transaction ? transaction.get(reference) : reference.get()));
}

export async function readRows<Row>(query: Query, transaction?: Transaction): Promise<Row[]> {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(document => toRow<Row>(document));
}
