import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer } from 'redux-remember';

import type { RootState } from '@/store/types';

const STORAGE_FORMAT_VERSION = 1;
const KEY_PREFIX = `tipahi.v${STORAGE_FORMAT_VERSION}.`;
const PERSISTED_SLICES: (keyof RootState)[] = [
  'booking',
  'device',
  'driverPrompts',
  'driverTrip',
  'outbox',
  'rideFlow',
  'signIn',
  'snapshots',
];

export function createPersistenceEnhancer(): StoreEnhancer {
  return rememberEnhancer(AsyncStorage, PERSISTED_SLICES, { prefix: KEY_PREFIX });
}

/** Writes `slices` at once. The enhancer throttles its writes with a timer, which can pause in the background. */
export function persistSlices(slices: Partial<RootState>): Promise<void> {
  return AsyncStorage.multiSet(
    Object.entries(slices).map(([name, slice]) => [KEY_PREFIX + name, JSON.stringify(slice)]),
  );
}
