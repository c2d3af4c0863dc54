import { HttpsError, onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { mixed, object, string } from 'yup';

import { ERROR_STATUSES, OperationError } from '@/domain/api/errors';
import { CALLABLE_OPERATIONS, type CallableName, type OperationName } from '@/domain/api/operations';
import type { ServerContext } from '@/functions/src/context';
import { executeOperation, parseInput } from '@/functions/src/entrypoints/executeOperation';

const requestSchema = object({
  operation: string().strict().max(64).required(),
  input: mixed().nullable(),
}).exact();

export function defineCallable(
  name: CallableName,
  options: CallableOptions,
  getContext: () => ServerContext,
): CallableFunction<unknown, Promise<object>> {
  return onCall<unknown, Promise<object>>(options, async ({ auth, data }) => {
    const context = getContext();
    try {
      const { operation, input } = parseInput(requestSchema, data);
      if (!Object.hasOwn(CALLABLE_OPERATIONS[name], operation)) {
        throw new OperationError('unknown_operation', `${name} has no operation ${operation}`);
      }
      const result = await executeOperation(context, auth?.uid ?? null, operation as OperationName, input);
      return { ...(result ?? {}), serverTime: context.clock.now() };
    } catch (error) {
      if (!(error instanceof OperationError)) throw error;
      throw new HttpsError(ERROR_STATUSES[error.code], error.message, { ...error.params, code: error.code });
    }
  });
}
