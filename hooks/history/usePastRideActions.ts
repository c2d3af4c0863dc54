import { useNavigation } from '@react-navigation/native';

import type { Ride } from '@/domain/ride/ride';
import { reverseRideStops } from '@/domain/ride/rideHistory';
import { useBookingBlocker } from '@/hooks/booking/useBookingBlocker';
import { useAppDispatch } from '@/hooks/useStore';
import { rideCopiedToDraft } from '@/store/slices/bookingSlice';
import { rideOpened } from '@/store/slices/rideFlowSlice';

interface PastRideActions {
  canBook: boolean;
  onBookAgain: (ride: Ride) => void;
  onBookReturn: (ride: Ride) => void;
  /** Opens the Payment screen, which also takes the rating. */
  onOpenPayment: (ride: Ride) => void;
}

export function usePastRideActions(): PastRideActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function openFareSelect(ride: Ride): void {
    dispatch(rideCopiedToDraft({ ride, now: Date.now() }));
    navigation.navigate('FareSelect');
  }

  return {
    canBook: !useBookingBlocker(),
    onBookAgain: openFareSelect,
    onBookReturn: (ride) => openFareSelect(reverseRideStops(ride)),
    onOpenPayment: (ride) => dispatch(rideOpened(ride.id)),
  };
}
