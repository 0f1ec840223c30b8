import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../../src/domain/arrays';
import { getErrorCode } from '../../../src/domain/errors';

const MAX_DELETE_ATTEMPT_COUNT = 5;
export const BATCH_SIZE = 500;

export interface NewDocument {
  reference: DocumentReference;
  data: DocumentData;
}

function ignoreAlreadyExists(error: unknown): void {
  if (getErrorCode(error) !== String(GrpcStatus.ALREADY_EXISTS)) {
    throw error;
  }
}

async function createEachDocument(firestore: Firestore, documents: NewDocument[]): Promise<void> {
  // The default ramp-up of 500 writes a second would delay an urgent alert.
  const writer = firestore.bulkWriter({ throttling: false });
  const writes = documents.map(({ reference, data }) =>
    writer.create(reference, data).catch(ignoreAlreadyExists),
  );
  await Promise.all([...writes, writer.close()]);
}

/** A batch takes one request where `BulkWriter` takes 25, but one existing document fails all of it. */
async function createChunk(firestore: Firestore, documents: NewDocument[]): Promise<void> {
  const batch = firestore.batch();
  documents.forEach(({ reference, data }) => batch.create(reference, data));
  try {
    await batch.commit();
  } catch (error) {
    ignoreAlreadyExists(error);
    await createEachDocument(firestore, documents);
  }
}

/** Leaves existing documents unchanged, so that a redelivered event completes a partial run. */
export async function createMissingDocuments(
  firestore: Firestore,
  documents: NewDocument[],
): Promise<void> {
  const chunks = splitIntoChunks(documents, BATCH_SIZE);
  await Promise.all(chunks.map(chunk => createChunk(firestore, chunk)));
}

export async function deleteMatchingDocuments(query: Query): Promise<void> {
  const snapshot = await query.select().get();
  const writer = query.firestore.bulkWriter();
  // A deletion is idempotent, so one with an unknown outcome is safe to retry too.
  writer.onWriteError(error => error.failedAttempts < MAX_DELETE_ATTEMPT_COUNT);
  const deletions = snapshot.docs.map(document => writer.delete(document.ref));
  await Promise.all([...deletions, writer.close()]);
}
