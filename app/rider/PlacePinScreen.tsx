import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { PlacePinView } from '@/features/places/PlacePinView';
import { usePlacePin } from '@/hooks/places/usePlacePin';
import type { RootStackParamList } from '@/types/routes';

export function PlacePinScreen({
  route,
}: NativeStackScreenProps<RootStackParamList, 'PlacePin'>): ReactElement {
  const { target, center } = route.params;
  return <PlacePinView target={target} initialCenter={center} {...usePlacePin(target, center)} />;
}
