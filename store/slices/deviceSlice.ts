import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

/** Smaller differences between two measurements are network latency. */
const CLOCK_OFFSET_TOLERANCE_MS = 500;

/** State of this installation, which outlasts a sign-out. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: { deviceId: `device-${nanoid()}`, clockOffsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) state.clockOffsetMs = payload;
    },
  },
  selectors: {
    selectDeviceId: (state) => state.deviceId,
    /** Server time minus device time. */
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
});

export const { clockOffsetMeasured } = deviceSlice.actions;
export const { selectDeviceId, selectClockOffsetMs } = deviceSlice.selectors;
