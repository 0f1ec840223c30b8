import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { getErrorCode } from '../../../src/domain/errors';

const MAX_DELETE_ATTEMPT_COUNT = 5;

export interface NewDocument {
  reference: DocumentReference;
  data: DocumentData;
}

function ignoreAlreadyExists(error: unknown): void {
  if (getErrorCode(error) !== String(GrpcStatus.ALREADY_EXISTS)) {
    throw error;
  }
}

/** Leaves existing documents unchanged, so that a redelivered event completes a partial run. */
export async function createMissingDocuments(
  firestore: Firestore,
  documents: NewDocument[],
): Promise<void> {
  // The default ramp-up of 500 writes a second would delay an urgent alert.
  const writer = firestore.bulkWriter({ throttling: false });
  const writes = documents.map(({ reference, data }) =>
    writer.create(reference, data).catch(ignoreAlreadyExists),
  );
  await Promise.all([...writes, writer.close()]);
}

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  const snapshot = await query.select().get();
  const writer = query.firestore.bulkWriter();
  // A deletion is idempotent, so one with an unknown outcome is safe to retry too.
  writer.onWriteError(error => error.failedAttempts < MAX_DELETE_ATTEMPT_COUNT);
  const deletions = snapshot.docs.map(document => writer.delete(document.ref));
  await Promise.all([...deletions, writer.close()]);
}
