import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { sumAmounts } from '@/domain/money/rupees';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import { useBookingBlocker } from '@/hooks/booking/useBookingBlocker';
import { useCommand } from '@/hooks/useCommand';
import { useUser } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { rideCopiedToDraft } from '@/store/slices/bookingSlice';
import { rideDismissed, rideOpened } from '@/store/slices/rideFlowSlice';

interface RideOutcome {
  cancelFeeDue: number;
  canBook: boolean;
  isBooking: boolean;
  onSearchAgain: () => void;
  onChangeRide: () => void;
  onDismiss: () => void;
}

/** The actions after a ride has ended as `no_driver` or `cancelled`. */
export function useRideOutcome(ride: Ride): RideOutcome {
  const dispatch = useAppDispatch();
  const blocker = useBookingBlocker();
  const bookRide = useCommand('bookRide');
  const [rideId] = useState(() => randomUUID());

  function openFareSelect(): void {
    dispatch(rideCopiedToDraft({ ride, now: Date.now() }));
    dispatch(rideDismissed());
  }

  async function searchAgain(): Promise<void> {
    const { error } = await bookRide.run({
      rideId,
      previousRideId: ride.id,
      pickup: getPickup(ride),
      drop: getDrop(ride),
      vehicleType: ride.vehicleType,
      paymentMethod: ride.paymentMethod,
      quotedFare: ride.estFare,
      pickupNote: ride.pickupNote,
    });
    if (!error) dispatch(rideOpened(rideId));
    else if (['fare_changed', 'insufficient_balance', 'payment_unavailable'].includes(error.code))
      openFareSelect();
  }

  return {
    cancelFeeDue: sumAmounts(useUser()?.cancelFeesDue ?? []),
    canBook: !blocker,
    isBooking: bookRide.isPending,
    onSearchAgain: () => void searchAgain(),
    onChangeRide: openFareSelect,
    onDismiss: () => dispatch(rideDismissed()),
  };
}
