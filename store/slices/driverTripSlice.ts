import { createSlice } from '@reduxjs/toolkit';

import type { PositionSample } from '@/domain/geo/point';
import { outboxEntryQueued, outboxEntryRefused, type OutboxPayloads } from '@/store/slices/outboxSlice';
import { snapshotReceived } from '@/store/slices/snapshotsSlice';

interface DriverTripState {
  rideId: string | null;
  /** True from the first OTP entry until Start ride is pressed. */
  isOtpPanelOpen: boolean;
  /** Every ping of the ride, sent or not, for the provisional fare. */
  samples: PositionSample[];
  end: OutboxPayloads['endRide'] | null;
  isCashCollected: boolean;
  isDismissed: boolean;
}

const initialState: DriverTripState = {
  rideId: null,
  isOtpPanelOpen: false,
  samples: [],
  end: null,
  isCashCollected: false,
  isDismissed: false,
};

/** What the driver has done on this phone in the current ride, which can be ahead of the ride's snapshot. */
export const driverTripSlice = createSlice({
  name: 'driverTrip',
  initialState,
  reducers: {
    otpSubmitted(state) {
      state.isOtpPanelOpen = true;
    },
    otpPanelClosed(state) {
      state.isOtpPanelOpen = false;
    },
    tripDismissed(state) {
      state.isDismissed = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(snapshotReceived, (state, { payload: { ride } }) =>
        ride && ride.id !== state.rideId ? { ...initialState, rideId: ride.id } : state,
      )
      .addCase(outboxEntryQueued, (state, { payload: { kind, payload } }) => {
        if (kind === 'endRide') state.end = payload;
        if (kind === 'confirmCashPayment' && payload.rideId === state.rideId) state.isCashCollected = true;
        if (kind === 'pings') {
          state.samples.push(...payload.map(({ lat, lng, at, accuracyM }) => ({ lat, lng, at, accuracyM })));
        }
      })
      .addCase(outboxEntryRefused, (state, { payload: { kind, payload } }) => {
        if (kind === 'endRide') return { ...state, end: null, isDismissed: false };
        const isCashRefused = kind === 'confirmCashPayment' && payload.rideId === state.rideId;
        return isCashRefused ? { ...state, isCashCollected: false } : state;
      }),
});

export const { otpSubmitted, otpPanelClosed, tripDismissed } = driverTripSlice.actions;
