import { HttpsError, onCall, type CallableFunction, type CallableOptions } from 'firebase-functions/https';
import { mixed, object, string } from 'yup';

import { ERROR_STATUSES, OperationError } from '@/domain/api/errors';
import { CALLABLE_OPERATIONS, type CallableName, type OperationName } from '@/domain/api/operations';
import type { ServerContext } from '@/functions/src/context';
import { isTransientError } from '@/functions/src/db/isTransientError';
import { createSearchLimiter } from '@/functions/src/entrypoints/createSearchLimiter';
import { executeOperation, parseInput } from '@/functions/src/entrypoints/executeOperation';
import { addLogFields, runWithLog } from '@/functions/src/log';

type Callable = CallableFunction<unknown, Promise<object>>;

const MAX_DEPTH = 6;
const MAX_KEY_COUNT = 100;

const requestSchema = object({
  operation: string().strict().max(64).required(),
  input: mixed().nullable(),
}).exact();

/** The SDK's decoder throws on an `@type` key or deep nesting, and yup on a key such as `constructor`. */
function isDecodable(value: unknown, depth = 0): boolean {
  if (typeof value !== 'object' || value === null) return true;
  const entries = Object.entries(value);
  return (
    depth < MAX_DEPTH &&
    entries.length <= MAX_KEY_COUNT &&
    entries.every(
      ([key, item]) => key !== '@type' && !(key in Object.prototype) && isDecodable(item, depth + 1),
    )
  );
}

/** The SDK decodes `data` before any handler runs. Undecodable data becomes null, which is `invalid_input`. */
function discardUndecodableData(callable: Callable): Callable {
  return new Proxy(callable, {
    apply(handleRequest, _this, [request, response]: Parameters<Callable>) {
      if (!Buffer.isBuffer(request.body) && !isDecodable(request.body)) request.body = { data: null };
      return handleRequest(request, response);
    },
  });
}

function convertToHttpsError(error: unknown): HttpsError {
  const refusal = isTransientError(error)
    ? new OperationError('server_busy', 'Firestore or Auth did not complete the request')
    : error;
  if (!(refusal instanceof OperationError)) return new HttpsError('internal', 'the request failed');
  const { code, message, params } = refusal;
  return new HttpsError(ERROR_STATUSES[code], message, { ...params, code });
}

export function defineCallable(
  name: CallableName,
  options: CallableOptions,
  getContext: () => ServerContext,
): Callable {
  const consumeSearchLimit = createSearchLimiter();

  async function handleRequest(uid: string | null, data: unknown): Promise<object> {
    const context = getContext();
    const request = parseInput(requestSchema, data);
    if (!Object.hasOwn(CALLABLE_OPERATIONS[name], request.operation)) {
      throw new OperationError('unknown_operation', `${name} has no operation ${request.operation}`);
    }
    const operation = request.operation as OperationName;
    addLogFields({ operation });
    if (uid) consumeSearchLimit(operation, uid, context.clock.now());
    const result = await executeOperation(context, uid, operation, request.input);
    return { ...(result ?? {}), serverTime: context.clock.now() };
  }

  return discardUndecodableData(
    onCall<unknown, Promise<object>>(options, ({ auth, data }) =>
      runWithLog({}, () => handleRequest(auth?.uid ?? null, data)).catch((error: unknown) => {
        throw convertToHttpsError(error);
      }),
    ),
  );
}
