import { Asset } from 'expo-asset';

import offerSound from '@/assets/sounds/offer.wav';
import type { OfferAlertService } from '@/services/device/offerAlert';
import type { PowerService } from '@/services/device/power';

export const browserPower: PowerService = {
  hasBatteryOptimization: false,
  openBatterySettings: () => Promise.resolve(),
  keepScreenAwake: () => () => undefined,
};

export function createBrowserOfferAlert(): OfferAlertService {
  const audio = new Audio(Asset.fromModule(offerSound).uri);
  return {
    startAlert() {
      audio.currentTime = 0;
      // A browser refuses to play sound before the first click on the page.
      return audio.play().catch(() => undefined);
    },
    stopAlert: () => Promise.resolve(audio.pause()),
  };
}
