import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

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
    return () => subscription.remove();
  },
};
