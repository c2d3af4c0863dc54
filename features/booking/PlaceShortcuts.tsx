import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { findEmptyPresetSlots, type SavedPlace, type SavedPlaceKey } from '@/domain/places/userPlaces';
import { useStyles } from '@/features/booking/home.styles';
import { getSavedPlaceIcon, getSavedPlaceName } from '@/features/places/savedPlaceLabels';

interface PlaceShortcutsProps {
  /** Undefined while loading. */
  savedPlaces: SavedPlace[] | undefined;
  isDisabled: boolean;
  onChoose: (place: SavedPlace) => void;
  onAdd: (key: SavedPlaceKey) => void;
  onManage: () => void;
}

export function PlaceShortcuts({
  savedPlaces,
  isDisabled,
  onChoose,
  onAdd,
  onManage,
}: PlaceShortcutsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const emptySlots = savedPlaces ? findEmptyPresetSlots(savedPlaces) : [];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shortcuts}
      contentContainerStyle={styles.shortcutsContent}
    >
      {savedPlaces?.map((place) => (
        <Chip
          key={place.slot}
          icon={getSavedPlaceIcon(place.slot)}
          label={getSavedPlaceName(t, place)}
          accessibilityLabel={t('places.rideTo', { name: getSavedPlaceName(t, place) })}
          isDisabled={isDisabled}
          onPress={() => onChoose(place)}
        />
      ))}
      {emptySlots.map((slot) => (
        <Chip
          key={slot}
          icon="add"
          label={t(`places.addSlot.${slot}`)}
          isDisabled={isDisabled}
          onPress={() => onAdd({ slot, name: null })}
        />
      ))}
      <Chip icon="bookmark-outline" label={t('places.savedPlaces')} onPress={onManage} />
    </ScrollView>
  );
}
