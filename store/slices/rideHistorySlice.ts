import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Ride } from '@/domain/ride/ride';
import { mergeRidesIntoHistory } from '@/domain/ride/rideHistory';

/** The rides that are readable offline. A slice of its own is not rewritten with every snapshot. */
interface RideHistoryState {
  riderId: string | null;
  rides: Ride[];
}

const initialState: RideHistoryState = { riderId: null, rides: [] };

export const rideHistorySlice = createSlice({
  name: 'rideHistory',
  initialState,
  reducers: {
    ridesReceived: (state, { payload }: PayloadAction<{ riderId: string; rides: Ride[] }>) => ({
      riderId: payload.riderId,
      rides: mergeRidesIntoHistory(state.riderId === payload.riderId ? state.rides : [], payload.rides),
    }),
  },
  selectors: {
    /** Returns undefined until the history of `uid` has been received once. */
    selectStoredRides: (state, uid: string | null) =>
      uid && state.riderId === uid ? state.rides : undefined,
  },
});

export const { ridesReceived } = rideHistorySlice.actions;
export const { selectStoredRides } = rideHistorySlice.selectors;
