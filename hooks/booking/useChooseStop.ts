import { StackActions, useNavigation } from '@react-navigation/native';

import type { Place } from '@/domain/geo/point';
import { useAppStore } from '@/hooks/useStore';
import { selectBookingDraft, stopChosen } from '@/store/slices/bookingSlice';
import { selectDevicePoint } from '@/store/slices/riderLocationSlice';

/** A null `place` selects the detected pickup. Returns false if no screen opened, since the drop is unset. */
type ChooseStop = (stop: 'pickup' | 'drop', place: Place | null) => boolean;

/** Returns a function that stores a stop in the draft and opens the next booking screen. */
export function useChooseStop(): ChooseStop {
  const navigation = useNavigation();
  const store = useAppStore();

  return (stop, place) => {
    store.dispatch(stopChosen({ stop, place, devicePoint: selectDevicePoint(store.getState()) }));
    const { pickup, detectedPickup, drop } = selectBookingDraft(store.getState());
    if (!drop) return false;
    if (pickup ?? detectedPickup) navigation.navigate('FareSelect', undefined, { pop: true });
    else navigation.dispatch(StackActions.push('PlaceSearch', { target: 'pickup' }));
    return true;
  };
}
