import { createStore } from 'zustand';
import { getErrorCode } from '../../../domain/errors';
import type { LiveObserver } from '../../../domain/interfaces/LiveSource';
import type { Unsubscribe } from '../../../domain/interfaces/Unsubscribe';
import type { ConnectionStore } from '../connection.store';

/** A subscription with no answer for this long shows the Offline bar. */
export const STALL_TIMEOUT_MS = 6_000;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface LiveState<Value> {
  /** Undefined until the cache or the server provides one. */
  value: Value | undefined;
  /** `denied` is final: the content is gone or hidden. `failed` is retried with backoff. */
  status: 'connecting' | 'live' | 'denied' | 'failed';
  isLoadingMore: boolean;
}

/** A server subscription that is open while it has listeners. */
export interface LiveQuery<Value> {
  getState(): LiveState<Value>;
  subscribe(listener: () => void): Unsubscribe;
  isActive(): boolean;
  loadMore(): void;
  /** Subscribes again, keeping the current value until the server answers. */
  refresh(): void;
  /** Ends the subscription for good, whatever listeners remain. */
  dispose(): void;
}

interface ServerSubscription {
  unsubscribe: Unsubscribe;
  loadMore?(): void;
}

export interface LiveQueryOptions<Value> {
  connection: ConnectionStore;
  initialValue: Value | undefined;
  openSubscription(observer: LiveObserver<Value>, current: Value | undefined): ServerSubscription;
  /** Returns `next`, reusing the unchanged parts of `current` so that they do not render again. */
  mergeValue(current: Value | undefined, next: Value): Value;
  saveValue(value: Value | undefined): void;
}

export function getRetryDelay(failureCount: number): number {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export function createLiveQuery<Value>(options: LiveQueryOptions<Value>): LiveQuery<Value> {
  const { setStalled } = options.connection.getState();
  const store = createStore<LiveState<Value>>(() => ({
    value: options.initialValue,
    status: 'connecting',
    isLoadingMore: false,
  }));
  let subscription: ServerSubscription | null = null;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let listenerCount = 0;
  let failureCount = 0;
  let isDisposed = false;

  function startStallTimer(): void {
    stallTimer ??= setTimeout(() => setStalled(store, true), STALL_TIMEOUT_MS);
  }

  function clearStall(): void {
    clearTimeout(stallTimer);
    stallTimer = undefined;
    setStalled(store, false);
  }

  function handleValue(next: Value): void {
    clearStall();
    failureCount = 0;
    const current = store.getState();
    const value = options.mergeValue(current.value, next);
    if (value !== current.value || current.status !== 'live' || current.isLoadingMore) {
      options.saveValue(value);
      store.setState({ value, status: 'live', isLoadingMore: false });
    }
  }

  function handleError(error: unknown): void {
    closeSubscription();
    clearStall();
    if (getErrorCode(error) === 'permission-denied') {
      options.saveValue(undefined);
      store.setState({ value: undefined, status: 'denied', isLoadingMore: false });
      return;
    }
    failureCount += 1;
    retryTimer = setTimeout(openSubscription, getRetryDelay(failureCount));
    store.setState({ status: 'failed', isLoadingMore: false });
  }

  function openSubscription(): void {
    startStallTimer();
    subscription = options.openSubscription(
      { onValue: handleValue, onDisconnect: startStallTimer, onError: handleError },
      store.getState().value,
    );
  }

  function closeSubscription(): void {
    clearTimeout(retryTimer);
    subscription?.unsubscribe();
    subscription = null;
  }

  function restartSubscription(): void {
    closeSubscription();
    store.setState({ status: 'connecting', isLoadingMore: false });
    if (listenerCount > 0 && !isDisposed) {
      openSubscription();
    } else {
      clearStall();
    }
  }

  return {
    getState: store.getState,
    isActive: () => listenerCount > 0,
    refresh: restartSubscription,
    subscribe: listener => {
      const removeListener = store.subscribe(listener);
      listenerCount += 1;
      if (listenerCount === 1 && !isDisposed) {
        openSubscription();
      }
      return () => {
        removeListener();
        listenerCount -= 1;
        if (listenerCount === 0) {
          restartSubscription();
        }
      };
    },
    loadMore: () => {
      const { status, isLoadingMore } = store.getState();
      if (status === 'live' && !isLoadingMore) {
        store.setState({ isLoadingMore: true });
        subscription?.loadMore?.();
      }
    },
    dispose: () => {
      isDisposed = true;
      closeSubscription();
      clearStall();
    },
  };
}
