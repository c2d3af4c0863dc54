import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { snapshotReceived } from '@/store/slices/snapshotsSlice';

interface RideFlowState {
  /** The ride on screen. It outlasts `users.activeRideId` until the user dismisses the outcome. */
  rideId: string | null;
}

const initialState: RideFlowState = { rideId: null };

export const rideFlowSlice = createSlice({
  name: 'rideFlow',
  initialState,
  reducers: {
    /** The ride must exist, since the rules deny a listener on one that does not. */
    rideOpened: (_state, { payload }: PayloadAction<string>) => ({ rideId: payload }),
    rideDismissed: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(snapshotReceived, (state, { payload }) => {
      state.rideId = payload.user?.value?.activeRideId ?? state.rideId;
    }),
});

export const { rideOpened, rideDismissed } = rideFlowSlice.actions;
