import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { DescribedPlace } from '@/domain/places/userPlaces';
import { useChooseStop } from '@/hooks/booking/useChooseStop';
import { useRecentPlaces } from '@/hooks/places/useRecentPlaces';
import { useSavedPlaces } from '@/hooks/places/useSavedPlaces';
import { showToast } from '@/services/toast';
import type { PlaceTarget } from '@/types/booking';

export interface PlaceChoice {
  isSaving: boolean;
  /** Null selects the detected pickup. */
  choosePlace: (place: DescribedPlace | null) => void;
}

/** Applies a place from the PlaceSearch or PlacePin route to `target`, and leaves the route. */
export function usePlaceChoice(target: PlaceTarget): PlaceChoice {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chooseStop = useChooseStop();
  const { recordRecentPlace } = useRecentPlaces();
  const { isSaving, savePlace } = useSavedPlaces();
  // PlacePin always lies on top of the PlaceSearch that opened it.
  const popCount = useRoute().name === 'PlacePin' ? 2 : 1;

  async function choosePlace(place: DescribedPlace | null): Promise<void> {
    // A second tap can arrive during the transition.
    if (!navigation.isFocused()) return;
    Keyboard.dismiss();
    if (typeof target === 'string') {
      if (place && !('slot' in place)) recordRecentPlace(place);
      if (chooseStop(target, place)) return;
    } else {
      if (!place || !(await savePlace(target, place))) return;
      showToast('success', t('places.saved'));
    }
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(popCount));
  }

  return { isSaving, choosePlace: (place) => void choosePlace(place) };
}
