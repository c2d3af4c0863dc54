import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isInIndia, type Point } from '@/domain/geo/point';
import type { DescribedPlace } from '@/domain/places/userPlaces';
import { usePlaceChoice } from '@/hooks/places/usePlaceChoice';
import { usePointDescription } from '@/hooks/places/usePointDescription';
import type { PlaceTarget } from '@/types/booking';

interface PlacePin {
  /** Null while the map moves or the label loads. */
  place: DescribedPlace | null;
  problem: 'unset' | 'outsideIndia' | null;
  isSaving: boolean;
  onMoveStart: () => void;
  onMoveEnd: (point: Point) => void;
  onConfirm: () => void;
  onBack: () => void;
}

export function usePlacePin(target: PlaceTarget, initialPoint: Point | null): PlacePin {
  const navigation = useNavigation();
  const [{ point, isMoving }, setPin] = useState({ point: initialPoint, isMoving: false });
  const { isSaving, choosePlace } = usePlaceChoice(target);
  const isValid = point !== null && isInIndia(point);
  const { place } = usePointDescription(isValid && !isMoving ? point : null);
  const invalidCause = point ? 'outsideIndia' : 'unset';

  return {
    place,
    problem: isValid ? null : invalidCause,
    isSaving,
    onMoveStart: () => setPin((pin) => ({ ...pin, isMoving: true })),
    onMoveEnd: (center) => setPin({ point: center, isMoving: false }),
    onConfirm: () => place && choosePlace(place),
    onBack: () => navigation.goBack(),
  };
}
