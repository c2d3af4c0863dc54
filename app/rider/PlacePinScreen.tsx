import type { ReactElement } from 'react';

import { PlacePinView } from '@/features/places/PlacePinView';
import { usePlacePin } from '@/hooks/places/usePlacePin';
import type { RootScreenProps } from '@/types/routes';

export function PlacePinScreen({ route }: RootScreenProps<'PlacePin'>): ReactElement {
  const { target, center } = route.params;
  return <PlacePinView target={target} initialCenter={center} {...usePlacePin(target, center)} />;
}
