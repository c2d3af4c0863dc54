import { useAppSelector } from '@/hooks/useStore';
import { selectActiveScreen } from '@/store/selectors/activeScreen';
import { selectActiveAlert, selectPendingSosRequest } from '@/store/selectors/safety';
import { selectCurrentRideId } from '@/store/selectors/session';

/** Returns null on the screens of the alert's own ride, where the other party can see the phone. */
export function useSosStripStatus(): 'pending' | 'active' | null {
  return useAppSelector((state) => {
    const request = selectPendingSosRequest(state);
    const rideId = (request ?? selectActiveAlert(state))?.rideId;
    const isOnOwnTrip =
      ['RiderTrip', 'DriverTrip'].includes(selectActiveScreen(state)) &&
      rideId === selectCurrentRideId(state);
    if (!rideId || isOnOwnTrip) return null;
    return request ? 'pending' : 'active';
  });
}
