import { AppError } from '../domain/errors';

export const REQUEST_TIMEOUT_MS = 15_000;

/** A Firestore write made offline never settles, so every request needs a deadline. */
export function withTimeout<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('deadline-exceeded', `Request timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
