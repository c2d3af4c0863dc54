import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/domain/api/errors';
import { outboxEntryRefused, outboxEntrySent } from '@/store/slices/outboxSlice';

interface OutboxAttemptState {
  /** Device time at which the request in flight started, or null if there is none. */
  startedAt: number | null;
  unexpectedErrorCount: number;
}

const initialState: OutboxAttemptState = { startedAt: null, unexpectedErrorCount: 0 };

/** Progress on the first outbox entry. It is not persisted, since a request ends with the process. */
export const outboxAttemptSlice = createSlice({
  name: 'outboxAttempt',
  initialState,
  reducers: {
    attemptStarted(state, { payload }: PayloadAction<number>) {
      state.startedAt = payload;
    },
    attemptFailed(state, { payload }: PayloadAction<ApiError>) {
      state.startedAt = null;
      if (payload.code === 'unexpected') state.unexpectedErrorCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(outboxEntrySent, outboxEntryRefused), () => initialState),
});

export const { attemptStarted, attemptFailed } = outboxAttemptSlice.actions;
