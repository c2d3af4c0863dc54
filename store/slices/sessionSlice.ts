import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** True once the stored state and the Auth user have been restored. */
  isRestored: boolean;
  uid: string | null;
  /** What the operating system reports, which stays true on a signal that carries no data. */
  hasNetwork: boolean;
  isServerReachable: boolean;
  isForeground: boolean;
  /** The ride whose chat is on screen. */
  visibleChatRideId: string | null;
}

const initialState: SessionState = {
  isRestored: false,
  uid: null,
  hasNetwork: true,
  isServerReachable: true,
  isForeground: true,
  visibleChatRideId: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    uidChanged(state, { payload }: PayloadAction<string | null>) {
      state.uid = payload;
      state.isRestored = true;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.hasNetwork = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isServerReachable = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    visibleChatChanged(state, { payload }: PayloadAction<string | null>) {
      state.visibleChatRideId = payload;
    },
  },
  selectors: {
    selectIsRestored: (state) => state.isRestored,
    selectUid: (state) => state.uid,
    selectHasNetwork: (state) => state.hasNetwork,
    selectIsConnected: (state) => state.hasNetwork && state.isServerReachable,
    selectIsForeground: (state) => state.isForeground,
    selectVisibleChatRideId: (state) => (state.isForeground ? state.visibleChatRideId : null),
  },
});

export const { uidChanged, connectivityChanged, reachabilityChanged, foregroundChanged, visibleChatChanged } =
  sessionSlice.actions;
export const {
  selectIsRestored,
  selectUid,
  selectHasNetwork,
  selectIsConnected,
  selectIsForeground,
  selectVisibleChatRideId,
} = sessionSlice.selectors;
