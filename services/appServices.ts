import { createContext } from 'react';

import type { BackendClient } from '@/services/backend/client';
import type { CrashReporter } from '@/services/device/crashReporter';
import type { FileSharingService } from '@/services/device/fileSharing';
import type { LocationService } from '@/services/device/location';
import type { NetworkService } from '@/services/device/network';
import type { OfferAlertService } from '@/services/device/offerAlert';
import type { PhotoPickerService } from '@/services/device/photoPicker';
import type { PowerService } from '@/services/device/power';
import type { PushService } from '@/services/device/push';
import type { SystemService } from '@/services/device/system';
import type { TrackingService } from '@/services/device/tracking';
import type { MapComponents } from '@/types/map';

/** What an entry hands to `registerApp`, in alphabetical order. */
export interface AppServices {
  backend: BackendClient;
  crashReporter: CrashReporter;
  fileSharing: FileSharingService;
  location: LocationService;
  map: MapComponents;
  network: NetworkService;
  offerAlert: OfferAlertService;
  photoPicker: PhotoPickerService;
  power: PowerService;
  /** Null only in a development entry: a release build requires the setting. */
  privacyPolicyUrl: string | null;
  push: PushService;
  system: SystemService;
  tracking: TrackingService;
}

export const ServicesContext = createContext<AppServices | null>(null);
