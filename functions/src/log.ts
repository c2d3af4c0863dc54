import { AsyncLocalStorage } from 'node:async_hooks';

import { write } from 'firebase-functions/logger';

import { OperationError } from '@/domain/api/errors';
import { redactText } from '@/domain/redactText';

/** Every field that a log entry can have. None identifies a person. */
interface LogFields {
  operation?: string;
  outcome?: string;
  rideId?: string;
  orderId?: string;
}

const MAX_NESTED_ERROR_COUNT = 5;

const requestFields = new AsyncLocalStorage<LogFields>();

/** Keeps the stack frames and redacts the message, which can quote a request or a gateway's response. */
function formatError(error: unknown): string {
  const { stack, errors } = Object(error) as Partial<AggregateError>;
  const frames = stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  const nestedErrors = Array.isArray(errors) ? errors.slice(0, MAX_NESTED_ERROR_COUNT) : [];
  return [redactText(String(error)), ...frames, ...nestedErrors.map(formatError)].join('\n');
}

/** Adds `fields` to the later entries of the current request. */
export function addLogFields(fields: LogFields): void {
  Object.assign(requestFields.getStore() ?? {}, fields);
}

export function logFailure(message: string, error: unknown, fields?: LogFields): void {
  // Cloud Error Reporting groups entries by `stack_trace`.
  write({
    severity: 'ERROR',
    message,
    ...requestFields.getStore(),
    ...fields,
    stack_trace: formatError(error),
  });
}

/** Runs one request and logs its outcome: `ok`, the code of its refusal, or `failed`. */
export function runWithLog<Result>(fields: LogFields, handleRequest: () => Promise<Result>): Promise<Result> {
  return requestFields.run({ ...fields }, async () => {
    const startTime = performance.now();
    try {
      return await handleRequest();
    } catch (error) {
      addLogFields({ outcome: error instanceof OperationError ? error.code : 'failed' });
      if (!(error instanceof OperationError)) logFailure('request failed', error);
      throw error;
    } finally {
      const durationMs = Math.round(performance.now() - startTime);
      write({
        severity: 'INFO',
        message: 'request ended',
        outcome: 'ok',
        ...requestFields.getStore(),
        durationMs,
      });
    }
  });
}
