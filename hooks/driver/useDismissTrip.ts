import { useAppDispatch } from '@/hooks/useStore';
import { tripDismissed } from '@/store/slices/driverTripSlice';

export function useDismissTrip(): () => void {
  const dispatch = useAppDispatch();
  return () => dispatch(tripDismissed());
}
