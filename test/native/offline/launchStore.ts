import { AppState, type AppStateStatus } from 'react-native';

// This import registers the mocks of the native modules, so it precedes the modules that use them.
import { flushPromises } from '@/test/native/driver/driverApp';

import type { BackendClient } from '@/services/backend/client';
import type { FirebaseConnection } from '@/services/backend/connection';
import { createProductionServices } from '@/services/productionServices';
import { createAppStore } from '@/store/createAppStore';

/** Creates the app's store on the production device services, and waits until it is restored. */
export async function launchStore(backend: Partial<BackendClient>, { hasNetwork = true } = {}) {
  const services = createProductionServices({} as FirebaseConnection);
  const store = createAppStore({
    ...services,
    backend: { ...services.backend, ...backend },
    network: {
      watchConnectivity(listener) {
        listener(hasNetwork);
        return () => {};
      },
    },
  });
  await flushPromises();
  return store;
}

export function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}
