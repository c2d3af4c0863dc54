import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/domain/api/errors';
import { isOtpLocked, OTP_LENGTH, type Ride } from '@/domain/ride/ride';
import { useCommand } from '@/hooks/useCommand';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { translateError } from '@/locales/translateError';
import { otpSubmitted } from '@/store/slices/driverTripSlice';
import type { OtpEntry } from '@/types/driver';

/** Only the server knows the OTP. It counts every attempt, so a failed request is never resent by the app. */
export function useOtpEntry(ride: Ride): OtpEntry {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const { run } = useCommand('startRide');
  const [code, setCode] = useState('');
  const [attempt, setAttempt] = useState<{ otp: string; error?: ApiError }>();
  const error = attempt?.error;

  async function submitOtp(otp: string): Promise<void> {
    setAttempt({ otp });
    dispatch(otpSubmitted());
    const outcome = await run({ rideId: ride.id, otp }, { handledCodes: 'all' });
    // A response can arrive after the driver has edited the code.
    setAttempt((latest) => (latest?.otp === otp ? { otp, error: outcome.error } : latest));
    system.playHaptic(outcome.error ? 'error' : 'success');
  }

  function getStatus(): OtpEntry['status'] {
    if (ride.otpVerified) return 'verified';
    if (isOtpLocked(ride)) return 'locked';
    if (error) return error.code === 'invalid_otp' || error.code === 'otp_locked' ? 'wrong' : 'unsent';
    // A complete code stays in this status until an error or the started ride arrives.
    return code.length === OTP_LENGTH ? 'checking' : 'incomplete';
  }

  return {
    code,
    status: getStatus(),
    errorMessage: error && !ride.otpVerified ? translateError(t, error) : undefined,
    onChangeCode(nextCode) {
      setCode(nextCode);
      setAttempt(undefined);
    },
    onSubmit: (otp) => void submitOtp(otp),
  };
}
