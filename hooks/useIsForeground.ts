import { useSyncExternalStore } from 'react';

import { isAppInForeground, subscribeToAppState } from '@/services/device/appState';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppInForeground);
}
