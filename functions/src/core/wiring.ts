import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import type { MemoryOption } from 'firebase-functions/v2/options';
import { AppError } from '../../../src/domain/errors';
import { createFirestorePushSender } from '../notifications/firestorePushSender';
import type { AuthenticatedRequest, DocumentChange, ServerContext } from './context';
import { toOptionalRow, toRow } from './documents';

interface RuntimeOptions {
  timeoutSeconds?: number;
  memory?: MemoryOption;
}

/** For handlers that write a document per member. */
export const BULK_OPTIONS: RuntimeOptions = { timeoutSeconds: 540, memory: '1GiB' };

const app = initializeApp();
const firestore = getFirestore(app);

export const serverContext: ServerContext = {
  firestore,
  auth: getAuth(app),
  pushSender: createFirestorePushSender(firestore),
};

export function defineCallable<Response>(
  handler: (context: ServerContext, request: AuthenticatedRequest) => Promise<Response>,
  options: RuntimeOptions = {},
) {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError('unauthenticated', 'The request has no ID token');
    }
    try {
      const signedInAt = auth.token.auth_time * 1000;
      return await handler(serverContext, { userId: auth.uid, signedInAt, data });
    } catch (error) {
      if (error instanceof AppError) {
        throw new HttpsError(error.code, error.message, { userMessage: error.userMessage });
      }
      throw error;
    }
  });
}

export function defineCreateTrigger<Row>(
  collectionName: string,
  handler: (context: ServerContext, row: Row) => Promise<void>,
  options: RuntimeOptions = {},
) {
  return onDocumentCreated(
    { ...options, document: `${collectionName}/{id}`, retry: true },
    event => event.data && handler(serverContext, toRow<Row>(event.data)),
  );
}

export function defineWriteTrigger<Row>(
  collectionName: string,
  handler: (context: ServerContext, change: DocumentChange<Row>) => Promise<void>,
  options: RuntimeOptions = {},
) {
  return onDocumentWritten({ ...options, document: `${collectionName}/{id}`, retry: true }, event =>
    handler(serverContext, {
      id: event.params.id,
      before: toOptionalRow<Row>(event.data?.before),
      after: toOptionalRow<Row>(event.data?.after),
    }),
  );
}
