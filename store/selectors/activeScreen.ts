import type { RideStatus } from '@/domain/ride/stateMachine';
import { selectCurrentRide, selectCurrentRideId, selectUser } from '@/store/selectors/session';
import { selectIsRestored, selectUid } from '@/store/slices/sessionSlice';
import type { RootState } from '@/store/types';
import type { ActiveScreen } from '@/types/routes';

const RIDER_SCREENS: Record<RideStatus, ActiveScreen> = {
  requested: 'Searching',
  no_driver: 'Searching',
  cancelled: 'Searching',
  accepted: 'RiderTrip',
  arrived: 'RiderTrip',
  started: 'RiderTrip',
  completed: 'Payment',
};

export function selectActiveScreen(state: RootState): ActiveScreen {
  if (!selectIsRestored(state)) return 'Loading';
  if (!selectUid(state)) return 'SignIn';
  const user = selectUser(state);
  if (user === undefined) return 'Loading';
  if (user === null) return 'ProfileSetup';
  const ride = selectCurrentRide(state);
  if (ride?.driverId === user.id) return state.driverTrip.isDismissed ? 'Tabs' : 'DriverTrip';
  if (ride) return RIDER_SCREENS[ride.status];
  return ride === undefined && selectCurrentRideId(state) ? 'Loading' : 'Tabs';
}
