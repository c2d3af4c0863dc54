import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { Unsubscribe } from '@/services/subscription';

const KEEP_AWAKE_TAG = 'driver-online';

export interface PowerService {
  /** Whether the system can stop a background app to save battery unless the user exempts it. */
  hasBatteryOptimization: boolean;
  openBatterySettings(): Promise<void>;
  keepScreenAwake(): Unsubscribe;
}

export const devicePower: PowerService = {
  hasBatteryOptimization: Platform.OS === 'android',
  openBatterySettings: () => Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
  keepScreenAwake() {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    // On Android this rejects once the activity is destroyed, which has already released the screen.
    return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  },
};
