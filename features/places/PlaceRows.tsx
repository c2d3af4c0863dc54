import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import type { DescribedPlace } from '@/domain/places/userPlaces';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

interface PlaceRowsProps {
  places: readonly DescribedPlace[];
  icon: IconName;
  isDisabled: boolean;
  onChoose: (place: DescribedPlace) => void;
  testID?: string;
}

export function PlaceRows({
  places,
  icon,
  isDisabled,
  onChoose,
  testID,
}: PlaceRowsProps): ReactElement | null {
  const { t } = useTranslation();
  if (places.length === 0) return null;

  return (
    <View testID={testID}>
      {places.map((place, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          <ListRow
            icon={icon}
            title={translatePlaceLabel(t, place.label)}
            subtitle={place.localityLabel}
            hasChevron={false}
            isDisabled={isDisabled}
            onPress={() => onChoose(place)}
          />
        </Fragment>
      ))}
    </View>
  );
}
