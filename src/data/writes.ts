import {
  getDocFromServer,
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
export async function createDocument(
  reference: DocumentReference,
  data: DocumentData,
): Promise<void> {
  try {
    await withTimeout(setDoc(reference, data));
  } catch (error) {
    if (getErrorCode(error) !== 'permission-denied' || !(await isCommitted(reference))) {
      throw error;
    }
  }
}

export function updateDocument(reference: DocumentReference, data: DocumentData): Promise<void> {
  return withTimeout(updateDoc(reference, data));
}
