import {
  getDocFromServer,
  runTransaction,
  setDoc,
  updateDoc,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';
import { getErrorCode } from '../domain/errors';
import { withTimeout } from './timeout';

async function isCommitted(reference: DocumentReference): Promise<boolean> {
  return (await withTimeout(getDocFromServer(reference))).exists();
}

/** The rules deny a repeated create, so a denied write that finds its document has succeeded. */
async function confirmCreation(reference: DocumentReference, write: Promise<void>): Promise<void> {
  try {
    await withTimeout(write);
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied' || !(await isCommitted(reference))) {
      throw error;
    }
  }
}

/** A transaction is never queued, so a create that the user saw fail is not sent later. */
export function createDocument(reference: DocumentReference, data: DocumentData): Promise<void> {
  const write = runTransaction(
    reference.firestore,
    async transaction => {
      transaction.set(reference, data);
    },
    { maxAttempts: 1 },
  );
  return confirmCreation(reference, write);
}

/** Firestore keeps this write after a timeout, and sends it when the connection returns. */
export function queueDocument(reference: DocumentReference, data: DocumentData): Promise<void> {
  return confirmCreation(reference, setDoc(reference, data));
}

export function updateDocument(reference: DocumentReference, data: DocumentData): Promise<void> {
  return withTimeout(updateDoc(reference, data));
}
