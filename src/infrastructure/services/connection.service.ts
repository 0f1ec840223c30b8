import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Dependencies } from '../dependencies';

export function createConnectionService({ client, device }: Dependencies) {
  /** Skips Firestore's backoff, which reaches a minute, and replaces a socket that the OS closed. */
  async function reconnectDatabase(): Promise<void> {
    await Promise.all([disableNetwork(client.firestore), enableNetwork(client.firestore)]);
  }

  return {
    reconnectDatabase,

    /** Reports the network's state, and reconnects when the network or the app comes back. */
    monitorConnection(listener: (isConnected: boolean) => void): Unsubscribe {
      let wasConnected = true;
      let wasInBackground = false;
      const stopNetworkMonitor = device.network.onChange(isConnected => {
        listener(isConnected);
        if (isConnected && !wasConnected) {
          reconnectDatabase();
        }
        wasConnected = isConnected;
      });
      const appStateSubscription = AppState.addEventListener('change', appState => {
        if (appState === 'active' && wasInBackground) {
          reconnectDatabase();
        }
        if (appState !== 'inactive') {
          wasInBackground = appState === 'background';
        }
      });
      return () => {
        stopNetworkMonitor();
        appStateSubscription.remove();
      };
    },
  };
}
