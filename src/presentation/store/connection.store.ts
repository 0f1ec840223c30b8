import { createStore, type StoreApi } from 'zustand';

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
