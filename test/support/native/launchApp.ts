import { registerApp } from '@/app/registerApp';
import type { AppServices } from '@/services/appServices';
import type { BackendClient } from '@/services/backend/client';
import type { FirebaseConnection } from '@/services/backend/connection';
import { createProductionServices } from '@/services/productionServices';
import { createAppStore } from '@/store/createAppStore';
import { flushPromises } from '@/test/support/native/device';
import type { FakeBackend } from '@/test/support/native/fakeBackend';

function createServices(backend: Partial<BackendClient>, hasNetwork = true): AppServices {
  const services = createProductionServices({} as FirebaseConnection);
  return {
    ...services,
    backend: { ...services.backend, ...backend },
    network: {
      watchConnectivity(listener) {
        listener(hasNetwork);
        return () => {};
      },
    },
  };
}

/** Loads the app with the production device services and renders nothing. Returns the root component. */
export function launchApp({ backend }: FakeBackend) {
  return registerApp(createServices(backend));
}

/** Creates the app's store on the production device services, and waits until it is restored. */
export async function launchStore(backend: Partial<BackendClient>, { hasNetwork = true } = {}) {
  const store = createAppStore(createServices(backend, hasNetwork));
  await flushPromises();
  return store;
}
