import { browserLocalPersistence } from 'firebase/auth';

import { connectEmulators, DEV_FIREBASE_OPTIONS } from '@/dev/app/emulatorConnection';
import { createForegroundTracking } from '@/dev/app/foregroundTracking';
import { browserFileSharing } from '@/dev/browser/browserFileSharing';
import { createBrowserPush } from '@/dev/browser/browserPush';
import { browserSystem } from '@/dev/browser/browserSystem';
import { browserPower, createBrowserOfferAlert } from '@/dev/browser/driverServices';
import { leafletMapComponents } from '@/dev/browser/map';
import type { Ports } from '@/dev/ports';
import type { AppServices } from '@/services/appServices';
import { createBackendClient, type BackendClient } from '@/services/backend/client';
import { createFirebaseConnection } from '@/services/backend/connection';
import type { LocationService } from '@/services/device/location';
import { deviceNetwork } from '@/services/device/network';
import { devicePhotoPicker } from '@/services/device/photoPicker';

import './inputs.css';

export function createBrowserBackend(ports: Ports): BackendClient {
  const connection = createFirebaseConnection(DEV_FIREBASE_OPTIONS, browserLocalPersistence);
  return createBackendClient(connectEmulators(connection, ports));
}

/** The services of the browser and e2e entries, in alphabetical order. */
export function createBrowserServices(backend: BackendClient, location: LocationService): AppServices {
  return {
    backend,
    // Raises the error as an uncaught one, which fails an e2e test.
    crashReporter: { reportError: (error) => window.reportError(error) },
    fileSharing: browserFileSharing,
    location,
    map: leafletMapComponents,
    network: deviceNetwork,
    offerAlert: createBrowserOfferAlert(),
    photoPicker: devicePhotoPicker,
    power: browserPower,
    privacyPolicyUrl: null,
    push: createBrowserPush(),
    system: browserSystem,
    tracking: createForegroundTracking(location),
  };
}
