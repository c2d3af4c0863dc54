import type { ApiError } from '@/domain/api/errors';
import { sendOutboxItem } from '@/store/outbox/senders';
import { attemptFailed, attemptStarted } from '@/store/slices/outboxAttemptSlice';
import { outboxEntryRefused, outboxEntrySent } from '@/store/slices/outboxSlice';
import type { AppThunk } from '@/store/types';

/** A request on a dead connection can stay pending for minutes. After this time another may replace it. */
export const ATTEMPT_TIMEOUT_MS = 15_000;
export const MAX_UNEXPECTED_ERROR_COUNT = 10;
const TRANSIENT_CODES: readonly ApiError['code'][] = [
  'network',
  'rate_limited',
  'server_busy',
  'unauthenticated',
];

function isRetriable({ code }: ApiError, unexpectedErrorCount: number): boolean {
  return code === 'unexpected'
    ? unexpectedErrorCount < MAX_UNEXPECTED_ERROR_COUNT
    : TRANSIENT_CODES.includes(code);
}

/** Sends entries in order until the outbox is empty or one must be retried. Does nothing while one is in flight. */
export function flushOutbox(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (let entry = getState().outbox[0]; entry; entry = getState().outbox[0]) {
      const startedAt = Date.now();
      const previousStartedAt = getState().outboxAttempt.startedAt;
      if (previousStartedAt !== null && Math.abs(startedAt - previousStartedAt) < ATTEMPT_TIMEOUT_MS) return;

      dispatch(attemptStarted(startedAt));
      const { error } = await dispatch(sendOutboxItem(entry));
      const { outbox, outboxAttempt } = getState();
      // Another attempt has settled the entry, or the user has signed out.
      if (outbox[0]?.id !== entry.id) return;
      if (error && isRetriable(error, outboxAttempt.unexpectedErrorCount)) {
        if (outboxAttempt.startedAt === startedAt) dispatch(attemptFailed(error));
        return;
      }
      dispatch(error ? outboxEntryRefused({ ...entry, error }) : outboxEntrySent(entry));
    }
  };
}
