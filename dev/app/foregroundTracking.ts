import { TICK_INTERVAL_MS } from '@/domain/driver/positionSampling';
import type { Position } from '@/domain/geo/point';
import { isAppInForeground } from '@/services/device/appState';
import type { LocationService } from '@/services/device/location';
import type { TrackingService, TrackingTick } from '@/services/device/tracking';

/** Stands in for the location task. `location` reports only movement, so a timer repeats its last position. */
export function createForegroundTracking(location: LocationService): TrackingService {
  let handleTick: ((tick: TrackingTick) => Promise<void>) | undefined;
  let stopTicks: (() => void) | undefined;

  async function emitTick(position: Position | undefined): Promise<void> {
    if (!position || (await location.getPermission()) !== 'granted') return;
    await handleTick?.({ positions: [{ ...position, at: Date.now() }], isBackground: !isAppInForeground() });
  }

  return {
    defineTask: (handler) => void (handleTick = handler),
    startUpdates() {
      let lastPosition: Position | undefined;
      const timer = setInterval(() => void emitTick(lastPosition), TICK_INTERVAL_MS);
      const unsubscribe = location.watchPosition({
        next: (position) => void emitTick((lastPosition = position)),
        error: () => clearInterval(timer),
      });
      // The previous watch closes last, since Chromium gives a reopened watch nothing until the position changes.
      stopTicks?.();
      stopTicks = () => {
        stopTicks = undefined;
        clearInterval(timer);
        unsubscribe();
      };
      return Promise.resolve();
    },
    stopUpdates: () => Promise.resolve(stopTicks?.()),
    postponeStoppedAlert: () => Promise.resolve(),
    isLocationEnabled: () => Promise.resolve(true),
    isPermissionApproximate: () => Promise.resolve(false),
    getBackgroundPermission: () => Promise.resolve('granted'),
    requestBackgroundPermission: () => Promise.resolve('granted'),
  };
}
