import { useState } from 'react';

import type { Place, Point } from '@/domain/geo/point';
import { useAppSelector } from '@/hooks/useStore';
import { selectBookingDraft } from '@/store/slices/bookingSlice';

export interface DraftStops {
  pickupPoint: Point;
  drop: Place;
}

/** Keeps the last stops after the draft is cleared, so that the screen stays drawn while it slides out. */
export function useDraftStops(): DraftStops | null {
  const { pickup, detectedPickup, drop } = useAppSelector(selectBookingDraft);
  const [stops, setStops] = useState<DraftStops | null>(null);
  const pickupPoint = pickup ?? detectedPickup;
  if (pickupPoint && drop && (pickupPoint !== stops?.pickupPoint || drop !== stops.drop)) {
    setStops({ pickupPoint, drop });
  }
  return stops;
}
