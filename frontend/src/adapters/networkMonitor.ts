import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkMonitor } from './types';

/** "Online" means that our own server answers. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      // Both fields are null until they are known, which must not count as offline.
      const unsubscribeFromNetInfo = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      // iOS reports no network change to an app in the background.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribeFromNetInfo();
        subscription.remove();
      };
    },
  };
}
