import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** True once the stored state and the Auth user have been restored. */
  isRestored: boolean;
  uid: string | null;
  isConnected: boolean;
}

const initialState: SessionState = { isRestored: false, uid: null, isConnected: true };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    uidChanged(state, { payload }: PayloadAction<string | null>) {
      state.uid = payload;
      state.isRestored = true;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
    },
  },
  selectors: {
    selectIsRestored: (state) => state.isRestored,
    selectUid: (state) => state.uid,
    selectIsConnected: (state) => state.isConnected,
  },
});

export const { uidChanged, connectivityChanged } = sessionSlice.actions;
export const { selectIsRestored, selectUid, selectIsConnected } = sessionSlice.selectors;
