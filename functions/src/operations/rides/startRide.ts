import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { isOtpLocked, MAX_OTP_FAILURE_COUNT } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import { runRideCommand } from '@/functions/src/operations/rides/runRideCommand';
import { applyRideTransition } from '@/functions/src/transactions/applyRideTransition';
import { createNotification } from '@/functions/src/transactions/notifications';
import { createStatusError } from '@/functions/src/transactions/requireDocuments';

function createOtpError(rideId: string, otpFailureCount: number): OperationError {
  const remainingAttemptCount = Math.max(0, MAX_OTP_FAILURE_COUNT - otpFailureCount);
  return new OperationError(
    remainingAttemptCount > 0 ? 'invalid_otp' : 'otp_locked',
    `ride ${rideId} has ${otpFailureCount} of ${MAX_OTP_FAILURE_COUNT} OTP failures`,
    { remainingAttemptCount },
  );
}

export function startRide(context: UserContext, { rideId, otp }: OperationInput<'startRide'>): Promise<void> {
  return runRideCommand(
    context,
    { rideId, role: 'driver', prefetchKeys: [['rideOtps', rideId]] },
    async (transaction, ride) => {
      const isOtpCorrect = (await transaction.get('rideOtps', rideId))?.otp === otp;
      if (ride.otpVerified && isOtpCorrect) return null;
      if (ride.status !== 'arrived') return createStatusError(ride, 'startRide');
      if (isOtpLocked(ride)) return createOtpError(rideId, ride.otpFailureCount);
      if (!isOtpCorrect) {
        const otpFailureCount = ride.otpFailureCount + 1;
        transaction.update('rides', rideId, { otpFailureCount });
        return createOtpError(rideId, otpFailureCount);
      }
      await applyRideTransition(context, transaction, ride, 'started', { otpVerified: true });
      createNotification(context, transaction, { userId: ride.riderId, messageKey: 'rideStarted', rideId });
      return null;
    },
  );
}
