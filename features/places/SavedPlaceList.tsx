import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import {
  isPresetSlot,
  SAVED_PLACE_SLOTS,
  type SavedPlace,
  type SavedPlaceKey,
} from '@/domain/places/userPlaces';
import { useStyles } from '@/features/places/places.styles';
import { getSavedPlaceIcon, getSavedPlaceName } from '@/features/places/savedPlaceLabels';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

interface RowEvents {
  onChooseLocation: (key: SavedPlaceKey) => void;
  onRename: (place: SavedPlace) => void;
  onRemove: (place: SavedPlace) => void;
}

export function SavedPlaceList({ places, ...events }: RowEvents & { places: SavedPlace[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card variant="list">
      {SAVED_PLACE_SLOTS.map((slot, index) => {
        const place = places.find((candidate) => candidate.slot === slot);
        const emptyRow = isPresetSlot(slot) && (
          <ListRow
            icon={getSavedPlaceIcon(slot)}
            title={t(`places.addSlot.${slot}`)}
            onPress={() => events.onChooseLocation({ slot, name: null })}
          />
        );
        const row = place ? <SavedPlaceRow place={place} {...events} /> : emptyRow;
        if (!row) return null;
        return (
          <Fragment key={slot}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        );
      })}
    </Card>
  );
}

function SavedPlaceRow({
  place,
  onChooseLocation,
  onRename,
  onRemove,
}: RowEvents & { place: SavedPlace }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = getSavedPlaceName(t, place);

  return (
    <ListRow
      icon={getSavedPlaceIcon(place.slot)}
      tone="accent"
      title={name}
      subtitle={translatePlaceLabel(t, place.label)}
      accessibilityLabel={t('places.manage.move', { name, label: translatePlaceLabel(t, place.label) })}
      onPress={() => onChooseLocation(place)}
      action={
        <View style={styles.rowActions}>
          {!isPresetSlot(place.slot) && (
            <IconButton
              icon="pencil-outline"
              tone="muted"
              accessibilityLabel={t('places.manage.rename', { name })}
              onPress={() => onRename(place)}
            />
          )}
          <IconButton
            icon="trash-outline"
            tone="muted"
            accessibilityLabel={t('places.manage.remove', { name })}
            onPress={() => onRemove(place)}
          />
        </View>
      }
    />
  );
}
