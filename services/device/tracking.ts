import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';

import { lightTheme } from '@/constants/theme';
import { TICK_INTERVAL_MS } from '@/domain/driver/positionSampling';
import type { Position } from '@/domain/geo/point';
import { i18n } from '@/locales';
import {
  convertLocation,
  convertPermission,
  isValidLocation,
  type LocationPermission,
} from '@/services/device/location';
import { UPDATES_CHANNEL_ID } from '@/services/device/push';

export const LOCATION_TASK_NAME = 'driver-location';
const STOPPED_ALERT_ID = 'location-updates-stopped';
const STOPPED_ALERT_DELAY_S = 75;

export interface TrackingTick {
  /** Oldest first, with uncorrected capture times. */
  positions: Position[];
  isBackground: boolean;
}

export type TrackingPurpose = 'driving' | 'sos';

/** Location updates, which continue in the background and while the phone is stationary. */
export interface TrackingService {
  /** Must be called while the entry loads: the system can launch the app only to deliver a tick. */
  defineTask(handleTick: (tick: TrackingTick) => Promise<void>): void;
  /** Starts or restarts updates. Rejects without foreground permission, and on Android in the background. */
  startUpdates(purpose: TrackingPurpose): Promise<void>;
  stopUpdates(): Promise<void>;
  /** Reschedules a notification that the system shows if this is not called again, even if the app is killed. */
  postponeStoppedAlert(): Promise<void>;
  /** Returns the state of the phone's location switch. */
  isLocationEnabled(): Promise<boolean>;
  /** Returns whether the user has granted approximate location only, as Android 12 and iOS 14 allow. */
  isPermissionApproximate(): Promise<boolean>;
  getBackgroundPermission(): Promise<LocationPermission>;
  requestBackgroundPermission(): Promise<LocationPermission>;
}

export const deviceTracking: TrackingService = {
  defineTask(handleTick) {
    // `data` is null when iOS reports a failed fix.
    TaskManager.defineTask<{ locations: Location.LocationObject[] } | null>(LOCATION_TASK_NAME, ({ data }) =>
      handleTick({
        positions: data?.locations.filter(isValidLocation).map(convertLocation) ?? [],
        isBackground: AppState.currentState !== 'active',
      }),
    );
  },
  // With `foregroundService`, neither platform requires the background permission.
  async startUpdates(purpose) {
    const isDriving = purpose === 'driving';
    const start = Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.Highest,
      timeInterval: TICK_INTERVAL_MS,
      // iOS ignores timeInterval and reports every second. This groups its fixes in pairs in the background.
      deferredUpdatesInterval: 0.75 * TICK_INTERVAL_MS,
      distanceInterval: 0,
      activityType: Location.ActivityType.AutomotiveNavigation,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t(isDriving ? 'driver.tracking.runningTitle' : 'safety.sos.strip'),
        notificationBody: i18n.t(isDriving ? 'driver.tracking.runningBody' : 'safety.sos.trackingBody'),
        notificationColor: lightTheme.colors.accent,
      },
    });
    // A driver who goes offline during an SOS no longer postpones the stopped alert.
    await Promise.all([
      start,
      isDriving ? undefined : Notifications.cancelScheduledNotificationAsync(STOPPED_ALERT_ID),
    ]);
  },
  async stopUpdates() {
    await Notifications.cancelScheduledNotificationAsync(STOPPED_ALERT_ID);
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
  async postponeStoppedAlert() {
    await Notifications.dismissNotificationAsync(STOPPED_ALERT_ID);
    await Notifications.scheduleNotificationAsync({
      identifier: STOPPED_ALERT_ID,
      content: {
        title: i18n.t('driver.tracking.stoppedTitle'),
        body: i18n.t('driver.tracking.stoppedBody'),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: STOPPED_ALERT_DELAY_S,
        channelId: UPDATES_CHANNEL_ID,
      },
    });
  },
  isLocationEnabled: () => Location.hasServicesEnabledAsync(),
  async isPermissionApproximate() {
    const { android, ios } = await Location.getForegroundPermissionsAsync();
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced';
  },
  getBackgroundPermission: async () => convertPermission(await Location.getBackgroundPermissionsAsync()),
  requestBackgroundPermission: async () =>
    convertPermission(await Location.requestBackgroundPermissionsAsync()),
};
