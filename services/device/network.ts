import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { isAppInForeground, subscribeToAppState } from '@/services/device/appState';
import type { Unsubscribe } from '@/services/subscription';

export interface NetworkService {
  /** Reports the current state, then each change. */
  watchConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
}

export const deviceNetwork: NetworkService = {
  watchConnectivity(listener) {
    const reportState = ({ isConnected }: NetworkState): void => listener(isConnected !== false);
    const subscription = addNetworkStateListener(reportState);
    void getNetworkStateAsync().then(reportState);
    // Android reports no network while it blocks a background app's data, and emits no event when it unblocks it.
    const unsubscribeFromAppState = subscribeToAppState(() => {
      if (isAppInForeground()) void getNetworkStateAsync().then(reportState);
    });
    return () => {
      subscription.remove();
      unsubscribeFromAppState();
    };
  },
};
