import AsyncStorage from '@react-native-async-storage/async-storage';
import type { StoreEnhancer } from '@reduxjs/toolkit';
import { rememberEnhancer } from 'redux-remember';

import type { RootState } from '@/store/types';

const STORAGE_FORMAT_VERSION = 1;
const PERSISTED_SLICES: (keyof RootState)[] = ['device', 'rideFlow', 'signIn', 'snapshots'];

export function createPersistenceEnhancer(): StoreEnhancer {
  return rememberEnhancer(AsyncStorage, PERSISTED_SLICES, { prefix: `tipahi.v${STORAGE_FORMAT_VERSION}.` });
}
