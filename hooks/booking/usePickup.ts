import type { Place, Point } from '@/domain/geo/point';
import { CURRENT_LOCATION_LABEL } from '@/domain/places/placeLabels';
import { usePointDescription } from '@/hooks/places/usePointDescription';
import { useAppSelector } from '@/hooks/useStore';
import { selectBookingDraft } from '@/store/slices/bookingSlice';

/** Returns the pickup to display: the chosen one, or else `devicePoint` with its latest label. */
export function usePickup(devicePoint: Point | null): Place | null {
  const chosenPickup = useAppSelector((state) => selectBookingDraft(state).pickup);
  const { latestLabel } = usePointDescription(chosenPickup ? null : devicePoint);
  return chosenPickup ?? (devicePoint && { ...devicePoint, label: latestLabel ?? CURRENT_LOCATION_LABEL });
}
