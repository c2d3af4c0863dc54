import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { DescribedPlace, RecentPlace, SavedPlace } from '@/domain/places/userPlaces';
import { PlaceRows } from '@/features/places/PlaceRows';
import { getSavedPlaceIcon, getSavedPlaceName } from '@/features/places/savedPlaceLabels';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

interface KnownPlacesProps {
  savedPlaces: SavedPlace[];
  recentPlaces: RecentPlace[];
  /** Suggestions replace the hint and the saved places. */
  hasSuggestions: boolean;
  isDisabled: boolean;
  onChoose: (place: DescribedPlace) => void;
}

export function KnownPlaces({
  savedPlaces,
  recentPlaces,
  hasSuggestions,
  isDisabled,
  onChoose,
}: KnownPlacesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {!hasSuggestions && (
        <Text variant="small" tone="muted">
          {t('places.search.hint')}
        </Text>
      )}
      {!hasSuggestions && savedPlaces.length > 0 && (
        <Section title={t('places.savedPlaces')}>
          <View>
            {savedPlaces.map((place) => (
              <ListRow
                key={place.slot}
                icon={getSavedPlaceIcon(place.slot)}
                tone="accent"
                title={getSavedPlaceName(t, place)}
                subtitle={translatePlaceLabel(t, place.label)}
                hasChevron={false}
                onPress={() => onChoose(place)}
              />
            ))}
          </View>
        </Section>
      )}
      {recentPlaces.length > 0 && (
        <Section title={t('places.recentPlaces')}>
          <PlaceRows
            places={recentPlaces}
            icon="time-outline"
            isDisabled={isDisabled}
            onChoose={onChoose}
            testID="recent-places"
          />
        </Section>
      )}
    </>
  );
}
