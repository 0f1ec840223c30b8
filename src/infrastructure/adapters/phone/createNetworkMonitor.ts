import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../../../domain/interfaces/Device';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener(state => {
        // null means unknown, which must not block composing.
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
