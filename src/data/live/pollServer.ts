import type { LiveObserver } from '../../domain/interfaces/LiveSource';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import { withTimeout } from '../timeout';

/**
 * Feeds `observer` from a read that Firestore cannot listen to, such as a count.
 * Without `intervalMs`, it reads once per subscription.
 */
export function pollServer<Value>(
  fetchValue: () => Promise<Value>,
  observer: LiveObserver<Value>,
  intervalMs?: number,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isSubscribed = true;

  function handleValue(value: Value): void {
    if (isSubscribed) {
      timer = intervalMs ? setTimeout(requestValue, intervalMs) : undefined;
      observer.onValue(value);
    }
  }

  function requestValue(): void {
    withTimeout(fetchValue()).then(handleValue, error => isSubscribed && observer.onError(error));
  }

  requestValue();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
  };
}
