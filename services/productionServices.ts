import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import type { AppEnvironment } from '@/config/environment';
import type { AppServices } from '@/services/appServices';
import { createBackendClient } from '@/services/backend/client';
import { createFirebaseConnection, type FirebaseConnection } from '@/services/backend/connection';
import { createCrashReporter } from '@/services/device/crashReporter';
import { deviceFileSharing } from '@/services/device/fileSharing';
import { deviceLocation } from '@/services/device/location';
import { nativeMapComponents } from '@/services/device/map';
import { deviceNetwork } from '@/services/device/network';
import { deviceOfferAlert } from '@/services/device/offerAlert';
import { devicePhotoPicker } from '@/services/device/photoPicker';
import { devicePower } from '@/services/device/power';
import { createDevicePush } from '@/services/device/push';
import { deviceSystem } from '@/services/device/system';
import { deviceTracking } from '@/services/device/tracking';

export function createDeviceConnection(options: FirebaseOptions): FirebaseConnection {
  return createFirebaseConnection(options, getReactNativePersistence(AsyncStorage));
}

export function createProductionServices(
  connection: FirebaseConnection,
  { privacyPolicyUrl = null, sentryDsn = null }: Partial<Omit<AppEnvironment, 'firebase'>> = {},
): AppServices {
  return {
    backend: createBackendClient(connection),
    crashReporter: createCrashReporter(sentryDsn),
    fileSharing: deviceFileSharing,
    location: deviceLocation,
    map: nativeMapComponents,
    network: deviceNetwork,
    offerAlert: deviceOfferAlert,
    photoPicker: devicePhotoPicker,
    power: devicePower,
    privacyPolicyUrl,
    push: createDevicePush(),
    system: deviceSystem,
    tracking: deviceTracking,
  };
}
