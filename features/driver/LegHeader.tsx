import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { StopKind } from '@/components/ui/StopSymbol';
import { Text } from '@/components/ui/Text';
import { estimateRoute } from '@/domain/geo/estimateRoute';
import type { Point, Position } from '@/domain/geo/point';

const NEARBY_DISTANCE_M = 100;

export interface LegHeaderProps {
  leg: StopKind;
  position: Position | null;
  destination: Point;
  onNavigate: (destination: Point) => void;
}

export function LegHeader({ leg, position, destination, onNavigate }: LegHeaderProps): ReactElement {
  const { t } = useTranslation();
  const route = position && estimateRoute(position, destination, position.at);

  return (
    <View style={layoutStyles.row}>
      <View style={layoutStyles.fill}>
        <Text role="heading" variant="heading">
          {t(`driverTrip.headings.${leg}`)}
        </Text>
        {route && (
          <Text variant="small" tone="muted" testID="remaining-distance">
            {route.distanceM < NEARBY_DISTANCE_M
              ? t('driverTrip.nearby')
              : t('driverTrip.remaining', { ...route })}
          </Text>
        )}
      </View>
      <Button
        variant="outline"
        icon="navigate"
        label={t('driverTrip.navigate')}
        onPress={() => onNavigate(destination)}
      />
    </View>
  );
}
