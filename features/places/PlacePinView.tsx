import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { MapView } from '@/components/ui/map';
import { MapScreen } from '@/components/ui/MapScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { Point } from '@/domain/geo/point';
import { useStyles } from '@/features/places/places.styles';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';
import type { PlacePinModel, PlaceTarget } from '@/types/booking';

const STREET_ZOOM = 16.5;
const INDIA_CAMERA = { center: { lat: 20.6, lng: 78.9 }, zoom: 5 };

interface PlacePinViewProps extends PlacePinModel {
  target: PlaceTarget;
  initialCenter: Point | null;
}

export function PlacePinView({
  target,
  initialCenter,
  place,
  pointError,
  isSaving,
  onMoveStart,
  onMoveEnd,
  onConfirm,
  onBack,
}: PlacePinViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPickup = target === 'pickup';
  const title = pointError ? t(`places.pin.${pointError}`) : place && translatePlaceLabel(t, place.label);

  return (
    <MapScreen
      testID="place-pin"
      onBack={onBack}
      map={
        <MapView
          camera={initialCenter ? { center: initialCenter, zoom: STREET_ZOOM } : INDIA_CAMERA}
          centerPin={isPickup ? 'pickup' : 'drop'}
          onMoveStart={onMoveStart}
          onCenterChange={onMoveEnd}
        />
      }
      footer={
        <Button
          label={t(`places.pin.confirm.${typeof target === 'string' ? target : 'saved'}`)}
          isDisabled={!place}
          isLoading={isSaving}
          onPress={onConfirm}
        />
      }
    >
      <View>
        <Text role="heading" variant="small" tone="muted">
          {t('places.pin.hint')}
        </Text>
        <View style={styles.pinPlace}>
          <IconTile icon="location" tone={isPickup ? 'success' : 'accent'} size={44} />
          <View aria-live="polite" style={styles.pinTexts}>
            {title ? (
              <Text variant="subheading" numberOfLines={1} testID="pin-label">
                {title}
              </Text>
            ) : (
              <View style={styles.pinSkeleton}>
                <Skeleton width="70%" height={18} />
                <Skeleton width="45%" height={12} />
              </View>
            )}
            {place?.localityLabel ? (
              <Text variant="small" tone="muted" numberOfLines={1}>
                {place.localityLabel}
              </Text>
            ) : null}
          </View>
        </View>
      </View>
    </MapScreen>
  );
}
