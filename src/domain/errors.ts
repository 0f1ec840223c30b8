/** A subset of the codes that Firebase callables accept. */
export type ErrorCode =
  | 'aborted'
  | 'deadline-exceeded'
  | 'failed-precondition'
  | 'internal'
  | 'invalid-argument'
  | 'not-found'
  | 'permission-denied'
  | 'resource-exhausted'
  | 'unauthenticated'
  | 'unavailable';

/** `message` is for logs and names the values; `userMessage` is what the app displays. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly userMessage?: string,
  ) {
    super(message);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): string | null {
  const hasCode = typeof error === 'object' && error !== null && 'code' in error;
  return hasCode ? String(error.code) : null;
}
