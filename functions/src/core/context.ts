import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { PushSender } from '../../../src/domain/interfaces/PushGateway';

/** The first argument of every handler. */
export interface ServerContext {
  firestore: Firestore;
  auth: Auth;
  pushSender: PushSender;
}

/** The arguments of a callable. `data` is untrusted until `parseInput` has validated it. */
export interface CallRequest {
  userId: string;
  data: unknown;
}

/** What `defineCallable` passes. Most handlers need only the `CallRequest` part. */
export interface AuthenticatedRequest extends CallRequest {
  /** The ID token's `auth_time` in milliseconds. Refreshing the token does not change it. */
  signedInAt: number;
}

/** A trigger's event. It can arrive late, out of order and more than once. */
export interface DocumentChange<Row> {
  id: string;
  before: Row | null;
  after: Row | null;
}
