import { AppError, getErrorCode } from '../domain/errors';

export const OFFLINE_MESSAGE = "You're offline — try again when connected";

const UNREACHABLE_MESSAGE = "We couldn't reach the server. Check your connection and try again.";
const WRONG_CREDENTIALS_MESSAGE = "That e-mail and password don't match. Try again.";
const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  'auth/account-exists-with-different-credential':
    'This e-mail already has an account. Sign in the way you did the first time.',
  'auth/email-already-in-use': 'This e-mail already has an account. Sign in instead.',
  'auth/invalid-credential': WRONG_CREDENTIALS_MESSAGE,
  'auth/invalid-email': 'Check the e-mail address.',
  'auth/network-request-failed': UNREACHABLE_MESSAGE,
  'auth/too-many-requests': 'Too many attempts. Wait a few minutes, then try again.',
  'auth/user-disabled': 'This account has been turned off. Please contact the office.',
  'auth/user-not-found': WRONG_CREDENTIALS_MESSAGE,
  'auth/weak-password': 'Choose a longer password.',
  'auth/wrong-password': WRONG_CREDENTIALS_MESSAGE,
  cancelled: UNREACHABLE_MESSAGE,
  'deadline-exceeded': 'This is taking too long. Check your connection and try again.',
  // A callable reports a dropped connection and an uncaught exception alike.
  internal: "That didn't go through. Check your connection and try again.",
  'invalid-argument': "That couldn't be saved. Check what you entered and try again.",
  'not-found': 'This is no longer available.',
  'permission-denied': "That isn't possible any more. It may have changed or been removed.",
  unauthenticated: 'Please sign in again.',
  unavailable: UNREACHABLE_MESSAGE,
};

export function getErrorMessage(error: unknown): string {
  if (error instanceof AppError && error.userMessage) {
    return error.userMessage;
  }
  return MESSAGES_BY_CODE[getErrorCode(error) ?? ''] ?? DEFAULT_MESSAGE;
}
