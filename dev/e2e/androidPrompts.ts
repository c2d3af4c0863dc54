import type { AppServices } from '@/services/appServices';

/** Makes a driver see the location disclosure and the battery advice, which a browser has no cause to show. */
export function addAndroidPrompts(services: AppServices): AppServices {
  return {
    ...services,
    power: { ...services.power, hasBatteryOptimization: true },
    tracking: { ...services.tracking, getBackgroundPermission: () => Promise.resolve('undetermined') },
  };
}
