import Constants from 'expo-constants';

import { registerApp } from '@/app/registerApp';
import { connectEmulators, DEV_FIREBASE_OPTIONS } from '@/dev/app/emulatorConnection';
import { createForegroundTracking } from '@/dev/app/foregroundTracking';
import { createSimulatedLocation } from '@/dev/app/simulatedLocation';
import { derivePorts } from '@/dev/ports';
import { createDeviceConnection, createProductionServices } from '@/services/productionServices';

// The emulators run on the computer that serves this bundle.
const [host, port] = (Constants.expoConfig?.hostUri ?? '').split(':');
const connection = createDeviceConnection(DEV_FIREBASE_OPTIONS);
const services = createProductionServices(
  connectEmulators(connection, derivePorts('phoneApp', Number(port)), host),
);
const location = createSimulatedLocation(services.backend);

registerApp({ ...services, location, tracking: createForegroundTracking(location) });
