import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationFault } from '@/domain/driver/availability';
import { isApproximate, type Position } from '@/domain/geo/point';

/** Work that location ticks perform at intervals. */
export type PeriodicJob = 'offerCheck' | 'positionUpload' | 'sosUpload' | 'stoppedAlert';

// Every time is server time.
interface TrackingState {
  position: Position | null;
  fault: LocationFault | null;
  startedAt: number | null;
  jobStartTimes: Partial<Record<PeriodicJob, number>>;
}

const initialState: TrackingState = { position: null, fault: null, startedAt: null, jobStartTimes: {} };

export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    trackingStarted: (_state, { payload }: PayloadAction<number>) => ({
      ...initialState,
      startedAt: payload,
    }),
    trackingStopped: ({ fault }) => ({ ...initialState, fault: fault === 'updatesStopped' ? null : fault }),
    positionRecorded(state, { payload }: PayloadAction<Position>) {
      state.position = payload;
      if (state.fault !== 'approximateOnly' || !isApproximate(payload)) state.fault = null;
    },
    locationChecked(state, { payload }: PayloadAction<LocationFault | null>) {
      state.fault = payload;
    },
    jobStarted(state, { payload }: PayloadAction<{ job: PeriodicJob; now: number }>) {
      state.jobStartTimes[payload.job] = payload.now;
    },
    jobReset(state, { payload }: PayloadAction<PeriodicJob>) {
      delete state.jobStartTimes[payload];
    },
  },
  selectors: {
    selectDriverPosition: (state) => state.position,
    selectLocationFault: (state) => state.fault,
  },
});

export const { trackingStarted, trackingStopped, positionRecorded, locationChecked, jobStarted, jobReset } =
  trackingSlice.actions;
export const { selectDriverPosition, selectLocationFault } = trackingSlice.selectors;
