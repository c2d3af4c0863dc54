import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SosRequest } from '@/domain/safety/sosAlert';
import { snapshotReceived } from '@/store/slices/snapshotsSlice';
import type { SosTarget } from '@/types/safety';

interface SosState {
  request: SosRequest | null;
  /** The vehicle of the latest request, for the SMS composer. */
  regNumber: string;
}

const initialState: SosState = { request: null, regNumber: '' };

/** Holds an unconfirmed alert apart from the outbox, so that no queued entry can delay it. */
export const sosSlice = createSlice({
  name: 'sos',
  initialState,
  reducers: {
    sosRequested: (
      _state,
      { payload: { regNumber, ...request } }: PayloadAction<Omit<SosRequest, 'status'> & SosTarget>,
    ) => ({
      regNumber,
      request: { ...request, status: 'sending' as const },
    }),
    sosRequestFailed({ request }, { payload }: PayloadAction<Pick<SosRequest, 'alertId' | 'status'>>) {
      if (request?.alertId === payload.alertId) request.status = payload.status;
    },
    sosRequestCleared(state) {
      state.request = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(snapshotReceived, (state, { payload }) => {
      if (state.request && payload.activeAlert?.value?.rideId === state.request.rideId) state.request = null;
    }),
  selectors: { selectSosRequest: (state) => state.request },
});

export const { sosRequested, sosRequestFailed, sosRequestCleared } = sosSlice.actions;
export const { selectSosRequest } = sosSlice.selectors;
