import type { ApiError } from '@/domain/api/errors';
import { convertToApiError } from '@/services/backend/errors';
import { sendCommand } from '@/store/api/sendCommand';
import type { OutboxItem, OutboxKind, OutboxPayloads } from '@/store/slices/outboxSlice';
import type { AppThunk } from '@/store/types';

/** Resolves to the error, or to null on success. Must be safe to repeat. */
type SendThunk = AppThunk<Promise<ApiError | null>>;

const SENDERS: { [Kind in OutboxKind]: (payload: OutboxPayloads[Kind]) => SendThunk } = {
  confirmCashPayment: (input) => sendCommand('confirmCashPayment', input),
  endRide: (input) => sendCommand('endRide', input),
  message: (message) => (_dispatch, _getState, services) =>
    services.backend.createMessage(message).then(() => null, convertToApiError),
  pings: (pings) => (_dispatch, _getState, services) =>
    services.backend.createPings(pings).then(() => null, convertToApiError),
};

export function sendOutboxItem<Kind extends OutboxKind>({ kind, payload }: OutboxItem<Kind>): SendThunk {
  return SENDERS[kind](payload);
}
