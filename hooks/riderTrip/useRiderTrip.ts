import { useEffect } from 'react';

import type { Ride } from '@/domain/ride/ride';
import { useDriverPhoto } from '@/hooks/account/useDriverPhoto';
import { useRiderCancellation, type RiderCancellation } from '@/hooks/riderTrip/useRiderCancellation';
import { useServices } from '@/hooks/useServices';
import { bookingApi } from '@/store/api/bookingApi';

interface RiderTrip {
  /** Undefined while loading. */
  otp: string | undefined;
  photoUri: string | null;
  cancellation: RiderCancellation;
}

export function useRiderTrip(ride: Ride): RiderTrip {
  const { system } = useServices();
  useEffect(() => system.playHaptic('success'), [ride.status, system]);
  const { currentData } = bookingApi.useWatchRideOtpQuery(ride.id, { skip: ride.otpVerified });

  return {
    otp: currentData?.value?.otp,
    photoUri: useDriverPhoto(ride.driver?.photoId),
    cancellation: useRiderCancellation(ride),
  };
}
