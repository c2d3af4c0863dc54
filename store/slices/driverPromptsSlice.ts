import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DriverPromptsState {
  hasSeenLocationDisclosure: boolean;
  hasSeenBatteryAdvice: boolean;
  /** An offer that was answered or has expired, although its snapshot can still be pending. */
  closedOfferId: string | null;
}

const initialState: DriverPromptsState = {
  hasSeenLocationDisclosure: false,
  hasSeenBatteryAdvice: false,
  closedOfferId: null,
};

/** Prompts that the driver must not be shown again. */
export const driverPromptsSlice = createSlice({
  name: 'driverPrompts',
  initialState,
  reducers: {
    locationDisclosureAnswered(state) {
      state.hasSeenLocationDisclosure = true;
    },
    batteryAdviceDismissed(state) {
      state.hasSeenBatteryAdvice = true;
    },
    offerClosed(state, { payload }: PayloadAction<string>) {
      state.closedOfferId = payload;
    },
  },
});

export const { locationDisclosureAnswered, batteryAdviceDismissed, offerClosed } = driverPromptsSlice.actions;
