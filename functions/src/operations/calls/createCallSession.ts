import { OperationError } from '@/domain/api/errors';
import type { OperationInput, OperationResult } from '@/domain/api/operations';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import type { UserContext } from '@/functions/src/context';
import { logFailure } from '@/functions/src/log';
import { consumeRateLimit } from '@/functions/src/transactions/rateLimits';
import { createStatusError, requireRide, requireUser } from '@/functions/src/transactions/requireDocuments';

/** Works from acceptance until the ride ends. Only the gateway receives the two phone numbers. */
export async function createCallSession(
  context: UserContext,
  { rideId }: OperationInput<'createCallSession'>,
): Promise<OperationResult<'createCallSession'>> {
  const { callMasking, db, uid } = context;
  const ride = await requireRide(db, rideId, uid);
  const { riderId, driverId } = ride;
  if (!driverId || !isActiveStatus(ride.status)) throw createStatusError(ride, 'createCallSession');
  if (!callMasking) throw new OperationError('call_unavailable', 'no call masking gateway is configured');

  const [caller, callee] = await Promise.all([
    requireUser(db, uid),
    requireUser(db, uid === riderId ? driverId : riderId),
    db.runTransaction((transaction) =>
      consumeRateLimit(context, transaction, 'callsPerRideParty', `${rideId}:${uid}`),
    ),
  ]);
  try {
    const { proxyPhone } = await callMasking.createSession({
      rideId,
      callerPhone: caller.phone,
      calleePhone: callee.phone,
    });
    return { proxyPhone };
  } catch (error) {
    logFailure('call gateway failed', error);
    throw new OperationError('call_failed', 'the call masking gateway did not create a session');
  }
}
