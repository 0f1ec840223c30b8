import { disableNetwork, enableNetwork } from 'firebase/firestore';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Dependencies } from '../dependencies';

export function createConnectionService({ client, device }: Dependencies) {
  return {
    onNetworkChange(listener: (isConnected: boolean) => void): Unsubscribe {
      return device.network.onChange(listener);
    },

    /** Skips the rest of Firestore's reconnection backoff, which reaches a minute. */
    async reconnectDatabase(): Promise<void> {
      await disableNetwork(client.firestore);
      await enableNetwork(client.firestore);
    },
  };
}
