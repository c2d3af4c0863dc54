import { AppState } from 'react-native';

import type { Unsubscribe } from '@/services/subscription';

export function isAppInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export function subscribeToAppState(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
