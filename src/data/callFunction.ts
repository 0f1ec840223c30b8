import { FunctionsError, httpsCallable } from 'firebase/functions';
import { AppError, type ErrorCode } from '../domain/errors';
import type { FirebaseClient } from './firebaseClient';
import { REQUEST_TIMEOUT_MS } from './timeout';

export async function callFunction<Response = void>(
  client: FirebaseClient,
  functionName: string,
  request: object,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Response> {
  const callable = httpsCallable<object, Response>(client.functions, functionName, {
    timeout: timeoutMs,
  });
  try {
    return (await callable(request)).data;
  } catch (error) {
    if (!(error instanceof FunctionsError)) {
      throw error;
    }
    const details = error.details as { userMessage?: string } | undefined;
    const code = error.code.replace('functions/', '') as ErrorCode;
    throw new AppError(code, `${functionName} failed: ${error.message}`, details?.userMessage);
  }
}
