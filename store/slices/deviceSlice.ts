import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/domain/account/user';

/** Smaller differences between two measurements are network latency. */
const CLOCK_OFFSET_TOLERANCE_MS = 500;

interface DeviceState {
  deviceId: string;
  clockOffsetMs: number;
  language: Language;
  /** The system's language when it was last read. */
  systemLanguage: Language;
}

const initialState: DeviceState = {
  deviceId: `device-${nanoid()}`,
  clockOffsetMs: 0,
  language: 'en',
  systemLanguage: 'en',
};

/** State of this installation, which outlasts a sign-out. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      if (Math.abs(payload - state.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS) state.clockOffsetMs = payload;
    },
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    /** A change of the system's language replaces an earlier choice in the app. */
    systemLanguageRead(state, { payload }: PayloadAction<Language>) {
      if (payload !== state.systemLanguage) state.language = payload;
      state.systemLanguage = payload;
    },
  },
  selectors: {
    selectDeviceId: (state) => state.deviceId,
    /** Server time minus device time. */
    selectClockOffsetMs: (state) => state.clockOffsetMs,
    selectLanguage: (state) => state.language,
  },
});

export const { clockOffsetMeasured, languageChosen, systemLanguageRead } = deviceSlice.actions;
export const { selectDeviceId, selectClockOffsetMs, selectLanguage } = deviceSlice.selectors;
