import type { ApiError } from '@/domain/api/errors';
import type { BackendClient } from '@/services/backend/client';
import { convertToApiError } from '@/services/backend/errors';
import { sendCommand } from '@/store/api/sendCommand';
import type { OutboxItem, OutboxKind, OutboxPayloads } from '@/store/slices/outboxSlice';
import type { AppThunk } from '@/store/types';

/** Must be safe to repeat. */
type SendThunk = AppThunk<Promise<{ error?: ApiError }>>;

function sendWrite(write: (backend: BackendClient) => Promise<void>): SendThunk {
  return (_dispatch, _getState, { backend }) =>
    write(backend).then(
      () => ({}),
      (error) => ({ error: convertToApiError(error) }),
    );
}

const SENDERS: { [Kind in OutboxKind]: (payload: OutboxPayloads[Kind]) => SendThunk } = {
  confirmCashPayment: (input) => sendCommand('confirmCashPayment', input),
  endRide: (input) => sendCommand('endRide', input),
  message: (message) => sendWrite((backend) => backend.createMessage(message)),
  pings: (pings) => sendWrite((backend) => backend.createPings(pings)),
};

export function sendOutboxItem<Kind extends OutboxKind>({ kind, payload }: OutboxItem<Kind>): SendThunk {
  return SENDERS[kind](payload);
}
