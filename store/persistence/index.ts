import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer, type Driver } from 'redux-remember';

import { parseStoredSlice, PERSISTED_SLICE_NAMES } from '@/store/persistence/parseStoredSlice';
import type { RootState } from '@/store/types';

/** A new version needs a migration, since the outbox can hold a ride's end. See docs/offline.md. */
const STORAGE_FORMAT_VERSION = 1;
const KEY_PREFIX = `tipahi.v${STORAGE_FORMAT_VERSION}.`;

const driver: Driver = {
  // One rejected read would make redux-remember discard every slice.
  getItem: (key) => AsyncStorage.getItem(key).catch(() => null),
  setItem: (key, value: string) => AsyncStorage.setItem(key, value),
};

export function createPersistenceEnhancer(): StoreEnhancer {
  return rememberEnhancer(driver, PERSISTED_SLICE_NAMES, {
    prefix: KEY_PREFIX,
    unserialize: parseStoredSlice,
  });
}

/** Writes `slices` at once. The enhancer throttles its writes with a timer, which can pause in the background. */
export function persistSlices(slices: Partial<RootState>): Promise<void> {
  return AsyncStorage.multiSet(
    Object.entries(slices).map(([name, slice]) => [KEY_PREFIX + name, JSON.stringify(slice)]),
  );
}
