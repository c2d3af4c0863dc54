import { ValidationError, type Schema } from 'yup';

import { OperationError } from '@/domain/api/errors';
import { OPERATIONS, type OperationName, type OperationResult } from '@/domain/api/operations';
import { getOfferRideId } from '@/domain/ride/offer';
import type { ServerContext } from '@/functions/src/context';
import { addLogFields } from '@/functions/src/log';
import { OPERATION_HANDLERS } from '@/functions/src/operations/handlers';

export function parseInput<Input>(schema: Schema<Input>, input: unknown): Input {
  try {
    return schema.validateSync(input ?? {});
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    // The message of a ValidationError can quote the value, which may be personal data.
    const field = error.path || 'input';
    throw new OperationError('invalid_input', `${field} failed the ${error.type} check`, { field });
  }
}

/** Authorises the caller, validates the input and runs the handler. `uid` is null for a signed-out caller. */
export async function executeOperation<Name extends OperationName>(
  context: ServerContext,
  uid: string | null,
  operation: Name,
  input: unknown,
): Promise<OperationResult<Name>> {
  const { access, inputSchema }: { access: string; inputSchema: Schema<unknown> } = OPERATIONS[operation];
  if (access !== 'public') {
    if (!uid) throw new OperationError('unauthenticated', `${operation} requires an ID token`);
    if (access === 'operator' && !(await context.db.get('users', uid))?.isOperator) {
      throw new OperationError('forbidden', `${operation} requires isOperator`);
    }
  }
  const handler = OPERATION_HANDLERS[operation] as (
    handlerContext: ServerContext & { uid: string | null },
    handlerInput: unknown,
  ) => Promise<OperationResult<Name>>;
  const parsedInput = parseInput(inputSchema, input);
  const { rideId, offerId } = parsedInput as { rideId?: string; offerId?: string };
  addLogFields({ rideId: rideId ?? (offerId && getOfferRideId(offerId)) });
  return handler({ ...context, uid }, parsedInput);
}
