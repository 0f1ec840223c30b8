import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';

const INITIAL_RECONNECT_DELAY_MS = 4_000;
const MAX_RECONNECT_DELAY_MS = 60_000;

export interface ConnectionState {
  /** The device has no network, or a subscription is not getting an answer. */
  isOffline: boolean;
  /** When the most recent data on screen came from the server. */
  savedAt: number | null;
  setNetworkConnected(isConnected: boolean): void;
  setStalled(subscription: object, isStalled: boolean): void;
  recordSavedAt(time: number): void;
}

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  let isNetworkConnected = true;
  const stalledSubscriptions = new Set<object>();

  return createStore<ConnectionState>((set, get) => {
    function updateIsOffline(): void {
      const isOffline = !isNetworkConnected || stalledSubscriptions.size > 0;
      if (isOffline !== get().isOffline) {
        set({ isOffline });
      }
    }

    return {
      isOffline: false,
      savedAt: null,
      setNetworkConnected: isConnected => {
        isNetworkConnected = isConnected;
        updateIsOffline();
      },
      setStalled: (subscription, isStalled) => {
        if (isStalled) {
          stalledSubscriptions.add(subscription);
        } else {
          stalledSubscriptions.delete(subscription);
        }
        updateIsOffline();
      },
      recordSavedAt: time => set({ savedAt: Math.max(time, get().savedAt ?? 0) }),
    };
  });
}

/** A stream can hang without failing. The delay grows, so that a slow link has time to answer. */
export function reconnectWhileOffline(
  connection: ConnectionStore,
  reconnect: () => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleReconnection(delayMs: number): void {
    timer = setTimeout(() => {
      reconnect();
      scheduleReconnection(Math.min(delayMs * 3, MAX_RECONNECT_DELAY_MS));
    }, delayMs);
  }

  function resetTimer(): void {
    clearTimeout(timer);
    if (connection.getState().isOffline) {
      scheduleReconnection(INITIAL_RECONNECT_DELAY_MS);
    }
  }

  resetTimer();
  const unsubscribe = connection.subscribe((current, previous) => {
    if (current.isOffline !== previous.isOffline) {
      resetTimer();
    }
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
