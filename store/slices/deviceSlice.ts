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

/** `sentAt` and `receivedAt` are on the device's clock. */
interface ClockSample {
  serverTime: number;
  sentAt: number;
  receivedAt: number;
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
    /** Keeps an offset that puts `serverTime` within the request, since a suspended app reads its response late. */
    clockOffsetMeasured(state, { payload: { serverTime, sentAt, receivedAt } }: PayloadAction<ClockSample>) {
      const respondedAt = serverTime - state.clockOffsetMs;
      const minErrorMs = Math.max(sentAt - respondedAt, respondedAt - receivedAt);
      if (minErrorMs > CLOCK_OFFSET_TOLERANCE_MS) state.clockOffsetMs = serverTime - receivedAt;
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
