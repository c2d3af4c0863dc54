import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { calculateDistanceM, isApproximate, isInIndia, type Point, type Position } from '@/domain/geo/point';
import type { LocationPermission } from '@/services/device/location';

/** Smaller movements are GPS noise, and each accepted one costs a reverse geocoding request. */
const MIN_MOVEMENT_M = 20;
/** After a longer pause in watching, the last point is no longer a safe pickup. */
const MAX_WATCH_PAUSE_MS = 60_000;

interface RiderLocationState {
  permission: LocationPermission;
  point: Point | null;
  /** True if the permission is granted but the device gives no position. */
  isUnavailable: boolean;
  /** True if the last position was too inaccurate to be a pickup. */
  isApproximate: boolean;
  watchStoppedAt: number | null;
}

const initialState: RiderLocationState = {
  permission: 'undetermined',
  point: null,
  isUnavailable: false,
  isApproximate: false,
  watchStoppedAt: null,
};

/** The device's foreground location, from which the pickup is detected. */
export const riderLocationSlice = createSlice({
  name: 'riderLocation',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<LocationPermission>) {
      state.permission = payload;
      if (payload !== 'granted') state.point = null;
    },
    pointDetected(state, { payload }: PayloadAction<Position>) {
      const { lat, lng } = payload;
      state.isUnavailable = false;
      state.isApproximate = isApproximate(payload);
      if (state.isApproximate) return;
      if (!state.point || calculateDistanceM(state.point, { lat, lng }) >= MIN_MOVEMENT_M) {
        state.point = { lat, lng };
      }
    },
    watchFailed(state) {
      state.isUnavailable = true;
    },
    watchStarted(state, { payload: now }: PayloadAction<number>) {
      if (now - (state.watchStoppedAt ?? now) > MAX_WATCH_PAUSE_MS) state.point = null;
    },
    watchStopped(state, { payload: now }: PayloadAction<number>) {
      state.watchStoppedAt = now;
    },
  },
  selectors: {
    /** Null while unknown or outside the service area. */
    selectDevicePoint: ({ point }) => (point && isInIndia(point) ? point : null),
  },
});

export const { permissionChecked, pointDetected, watchFailed, watchStarted, watchStopped } =
  riderLocationSlice.actions;
export const { selectDevicePoint } = riderLocationSlice.selectors;
