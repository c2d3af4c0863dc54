import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import type { NearbyDriver } from '@/domain/api/rideOperations';
import { roundPoint, type Place } from '@/domain/geo/point';
import type { DescribedPlace, RecentPlace, SavedPlace } from '@/domain/places/userPlaces';
import { IDLE_PING_INTERVAL_MS } from '@/domain/ride/ping';
import { useBookingBlocker } from '@/hooks/booking/useBookingBlocker';
import { useChooseStop } from '@/hooks/booking/useChooseStop';
import { usePickup } from '@/hooks/booking/usePickup';
import { useRiderLocation, type RiderLocation } from '@/hooks/booking/useRiderLocation';
import { useRecentPlaces } from '@/hooks/places/useRecentPlaces';
import { useSavedPlaces } from '@/hooks/places/useSavedPlaces';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { useUser } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { bookingApi } from '@/store/api/bookingApi';
import { rideOpened } from '@/store/slices/rideFlowSlice';
import type { BookingBlocker, PlaceTarget } from '@/types/booking';

/** About 110 m, so that a walking rider does not send a request for each step. */
const NEARBY_QUERY_DECIMAL_COUNT = 3;

interface Home {
  location: RiderLocation;
  pickup: Place | null;
  /** Undefined while unknown. */
  nearbyDrivers: NearbyDriver[] | undefined;
  savedPlaces: SavedPlace[] | undefined;
  recentPlaces: RecentPlace[];
  blocker: BookingBlocker | null;
  /** Set if a completed ride is unpaid. */
  openUnpaidRide: (() => void) | undefined;
  openSearch: (target: PlaceTarget) => void;
  openSavedPlaces: () => void;
  chooseSavedPlace: (place: SavedPlace) => void;
  chooseRecentPlace: (place: DescribedPlace) => void;
}

export function useHome(): Home {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const blocker = useBookingBlocker();
  const location = useRiderLocation();
  const pickup = usePickup(location.point);
  const chooseStop = useChooseStop();
  const { savedPlaces } = useSavedPlaces();
  const { recentPlaces, recordRecentPlace } = useRecentPlaces();
  const unpaidRideId = useUser()?.unpaidRideIds.at(-1);
  const nearby = bookingApi.useGetNearbyDriversQuery(
    pickup && !blocker ? roundPoint(pickup, NEARBY_QUERY_DECIMAL_COUNT) : skipToken,
    { pollingInterval: isVisible ? IDLE_PING_INTERVAL_MS : 0, refetchOnMountOrArgChange: true },
  );

  return {
    location,
    pickup,
    nearbyDrivers: nearby.isUninitialized || nearby.isError ? undefined : nearby.data?.drivers,
    savedPlaces,
    recentPlaces,
    blocker,
    openUnpaidRide: unpaidRideId ? () => dispatch(rideOpened(unpaidRideId)) : undefined,
    openSearch: (target) => navigation.navigate('PlaceSearch', { target }),
    openSavedPlaces: () => navigation.navigate('SavedPlaces'),
    chooseSavedPlace: (place) => chooseStop('drop', place),
    chooseRecentPlace(place) {
      recordRecentPlace(place);
      chooseStop('drop', place);
    },
  };
}
