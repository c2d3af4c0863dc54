import { OperationError } from '@/domain/api/errors';
import type { OperationInput, OperationName, OperationResult } from '@/domain/api/operations';
import { getOfferRideId } from '@/domain/ride/offer';
import { executeOperation } from '@/functions/src/entrypoints/executeOperation';

import type { City } from './city';
import { createProcess, type Process } from './scheduler';

const REQUEST_TIMEOUT_MS = 4_000;

export interface Response<Name extends OperationName> {
  result?: OperationResult<Name>;
  error?: OperationError;
}

/** Runs the real handler with no fault. Any error other than a refusal ends the simulation. */
export async function deliverRequest<Name extends OperationName>(
  city: City,
  uid: string,
  operation: Name,
  input: OperationInput<Name>,
): Promise<Response<Name>> {
  city.totals.requestCount += 1;
  try {
    return { result: await executeOperation(city.server.context, uid, operation, input) };
  } catch (error) {
    if (error instanceof OperationError && error.code !== 'invalid_input') return { error };
    throw new Error(`${operation} failed for ${JSON.stringify(input)}`, { cause: error });
  } finally {
    const { offerId, rideId = offerId && getOfferRideId(offerId) } = input as Record<
      string,
      string | undefined
    >;
    if (rideId) await city.refreshRides([rideId]);
  }
}

/** Sends a request over the faulty network, and again after each timeout until a response arrives. */
export async function* sendRequest<Name extends OperationName>(
  city: City,
  uid: string,
  operation: Name,
  input: OperationInput<Name>,
): Process<Response<Name>> {
  const { random, scheduler } = city;
  const deliverCopy = () => deliverRequest(city, uid, operation, input);
  const scheduleCopy = (minDelayMs: number) =>
    scheduler.startProcess(createProcess(deliverCopy), random.drawInteger(minDelayMs, 60_000));

  for (; ; yield REQUEST_TIMEOUT_MS) {
    if (random.drawFault('requestDropped')) continue;
    if (random.drawFault('requestReordered')) {
      // It arrives after its own retry and after some of the sender's later requests.
      scheduleCopy(2 * REQUEST_TIMEOUT_MS);
      continue;
    }
    yield random.drawFault('requestDelayed')
      ? random.drawInteger(1_000, 15_000)
      : random.drawInteger(30, 300);
    if (random.drawFault('requestRepeated')) scheduleCopy(0);
    const response = await deliverCopy();
    if (!random.drawFault('responseLost')) return response;
  }
}
