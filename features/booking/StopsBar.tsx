import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { interactionStyles } from '@/components/ui/interactionStyles';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StopSymbol, type StopKind } from '@/components/ui/StopSymbol';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/features/booking/fareSelect.styles';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

interface StopsBarProps {
  pickupLabel: string | undefined;
  dropLabel: string;
  onEdit: (stop: StopKind) => void;
}

export function StopsBar({ pickupLabel, dropLabel, onEdit }: StopsBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const renderStop = (kind: StopKind, label: string): ReactElement => (
    <Pressable
      role="button"
      aria-label={t(kind === 'pickup' ? 'booking.changePickup' : 'booking.changeDrop', { label })}
      onPress={() => onEdit(kind)}
      style={({ pressed }) => [styles.stop, pressed && interactionStyles.pressed]}
    >
      <StopSymbol kind={kind} />
      <Text variant="captionStrong" numberOfLines={2} style={layoutStyles.fill}>
        {label}
      </Text>
    </Pressable>
  );

  return (
    <View style={styles.stopsBar}>
      {renderStop('pickup', pickupLabel ? translatePlaceLabel(t, pickupLabel) : t('places.currentLocation'))}
      <View style={styles.stopDivider} />
      {renderStop('drop', translatePlaceLabel(t, dropLabel))}
    </View>
  );
}
