import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NewProfile } from '@/domain/account/profileSchemas';
import { uidChanged } from '@/store/slices/sessionSlice';
import { snapshotReceived } from '@/store/slices/snapshotsSlice';

export interface CodeRequest {
  phone: string;
  /** On the server's clock. */
  sentAt: number;
}

interface SignInState {
  /** The phone number as it was typed. */
  phoneDraft: string;
  codeRequest: CodeRequest | null;
  profileDraft: NewProfile | null;
}

const initialState: SignInState = { phoneDraft: '', codeRequest: null, profileDraft: null };

/** Progress through sign-in and profile setup. It is persisted, so that the app reopens on the same step. */
export const signInSlice = createSlice({
  name: 'signIn',
  initialState,
  reducers: {
    phoneSubmitted(state, { payload }: PayloadAction<string>) {
      state.phoneDraft = payload;
    },
    codeSent(state, { payload }: PayloadAction<CodeRequest>) {
      state.codeRequest = payload;
    },
    codeDismissed(state) {
      state.codeRequest = null;
    },
    profileDraftChanged(state, { payload }: PayloadAction<NewProfile>) {
      // Immer freezes the state, and react-hook-form mutates its values, so the state takes a copy.
      state.profileDraft = { ...payload, vehicle: payload.vehicle && { ...payload.vehicle } };
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(uidChanged, (state, { payload: uid }) =>
        uid ? { ...initialState, profileDraft: state.profileDraft } : state,
      )
      .addCase(snapshotReceived, (state, { payload }) => (payload.user?.value ? initialState : state)),
  selectors: {
    selectPhoneDraft: (state) => state.phoneDraft,
    selectCodeRequest: (state) => state.codeRequest,
    selectProfileDraft: (state) => state.profileDraft,
  },
});

export const { phoneSubmitted, codeSent, codeDismissed, profileDraftChanged } = signInSlice.actions;
export const { selectPhoneDraft, selectCodeRequest, selectProfileDraft } = signInSlice.selectors;
