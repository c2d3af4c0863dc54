import type { TrackingService } from '@/services/device/tracking';
import type { AppStore } from '@/store/createAppStore';
import { recordPositions } from '@/store/driver/recordPositions';
import { persistSlices } from '@/store/persistence';
import { selectIsRestored } from '@/store/slices/sessionSlice';

function waitUntilRestored(store: AppStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (!selectIsRestored(store.getState())) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Feeds location ticks to a store that has just been created. */
export function defineLocationTask(store: AppStore, tracking: TrackingService): void {
  const restoration = waitUntilRestored(store);
  tracking.defineTask(async (tick) => {
    await restoration;
    const previousTrip = store.getState().driverTrip;
    await store.dispatch(recordPositions(tick));
    const { driverTrip, outbox } = store.getState();
    if (driverTrip !== previousTrip) await persistSlices({ driverTrip, outbox });
  });
}
