import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Place } from '@/domain/geo/point';
import type { RecentPlace, SavedPlace } from '@/domain/places/userPlaces';
import { usePickup } from '@/hooks/booking/usePickup';
import { useRiderLocation, type RiderLocation } from '@/hooks/booking/useRiderLocation';
import { usePlaceChoice, type PlaceChoice } from '@/hooks/places/usePlaceChoice';
import { usePlaceSuggestions } from '@/hooks/places/usePlaceSuggestions';
import { useRecentPlaces } from '@/hooks/places/useRecentPlaces';
import { useSavedPlaces } from '@/hooks/places/useSavedPlaces';
import { useAppSelector } from '@/hooks/useStore';
import { selectBookingDraft } from '@/store/slices/bookingSlice';
import type { PlaceSuggestions, PlaceTarget } from '@/types/booking';

interface PlaceSearch extends PlaceChoice {
  text: string;
  suggestions: PlaceSuggestions | null;
  location: RiderLocation;
  pickup: Place | null;
  savedPlaces: SavedPlace[];
  recentPlaces: RecentPlace[];
  changeText: (text: string) => void;
  editPickup: () => void;
  openPin: () => void;
  goBack: () => void;
}

export function usePlaceSearch(target: PlaceTarget): PlaceSearch {
  const navigation = useNavigation();
  const [text, changeText] = useState('');
  const location = useRiderLocation();
  const pickup = usePickup(location.point);
  const drop = useAppSelector((state) => selectBookingDraft(state).drop);
  const { savedPlaces = [] } = useSavedPlaces();
  const { recentPlaces } = useRecentPlaces();
  const biasPoint = pickup ?? drop ?? recentPlaces[0] ?? savedPlaces[0] ?? null;

  function getCurrentPlace(): Place | null | undefined {
    if (typeof target === 'string') return { pickup, drop }[target];
    return savedPlaces.find(({ slot }) => slot === target.slot);
  }

  function openPin(): void {
    const point = getCurrentPlace() ?? biasPoint;
    const center = point && { lat: point.lat, lng: point.lng };
    navigation.dispatch(StackActions.push('PlacePin', { target, center }));
  }

  return {
    ...usePlaceChoice(target),
    text,
    suggestions: usePlaceSuggestions(text, biasPoint),
    location,
    pickup,
    savedPlaces: typeof target === 'string' ? savedPlaces : [],
    recentPlaces,
    changeText,
    editPickup: () => navigation.dispatch(StackActions.push('PlaceSearch', { target: 'pickup' })),
    openPin,
    goBack: () => navigation.goBack(),
  };
}
