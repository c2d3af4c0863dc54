import { useBookingResume } from '@/hooks/booking/useBookingResume';

/** Must follow the root navigator, whose routes have to be registered before this restores them. */
export function BookingCoordinator(): null {
  useBookingResume();
  return null;
}
