import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { isInIndia, type Point } from '@/domain/geo/point';
import { usePlaceChoice } from '@/hooks/places/usePlaceChoice';
import { usePointDescription } from '@/hooks/places/usePointDescription';
import type { PlacePinModel, PlaceTarget } from '@/types/booking';

export function usePlacePin(target: PlaceTarget, initialPoint: Point | null): PlacePinModel {
  const navigation = useNavigation();
  const [{ point, isMoving }, setPin] = useState({ point: initialPoint, isMoving: false });
  const { isSaving, choosePlace } = usePlaceChoice(target);
  const isValid = point !== null && isInIndia(point);
  const { place } = usePointDescription(isValid && !isMoving ? point : null);
  const pointError = point ? 'outsideIndia' : 'unset';

  return {
    place,
    pointError: isValid ? null : pointError,
    isSaving,
    onMoveStart: () => setPin((pin) => ({ ...pin, isMoving: true })),
    onMoveEnd: (center) => setPin({ point: center, isMoving: false }),
    onConfirm: () => place && choosePlace(place),
    onBack: () => navigation.goBack(),
  };
}
