import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Stored on the device, since the system can kill the app while the UPI app is open. */
interface TopUpState {
  /** The latest top-up whose result has not been shown. */
  txnId: string | null;
}

const initialState: TopUpState = { txnId: null };

export const topUpSlice = createSlice({
  name: 'topUp',
  initialState,
  reducers: {
    topUpStarted: (_state, { payload: txnId }: PayloadAction<string>) => ({ txnId }),
    topUpResolved: () => initialState,
  },
});

export const { topUpResolved, topUpStarted } = topUpSlice.actions;
