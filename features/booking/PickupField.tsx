import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { interactionStyles } from '@/components/ui/interactionStyles';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { StopSymbol } from '@/components/ui/StopSymbol';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/features/booking/home.styles';
import { translatePlaceLabel } from '@/locales/translatePlaceLabel';

interface PickupFieldProps {
  pickupLabel: string | undefined;
  /** Without `pickupLabel`, tells a pending position from one that cannot be detected. */
  canDetect: boolean;
  isFloating?: boolean;
  onPress: () => void;
}

export function PickupField({ pickupLabel, canDetect, isFloating, onPress }: PickupFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = pickupLabel
    ? translatePlaceLabel(t, pickupLabel)
    : t(canDetect ? 'booking.findingPickup' : 'booking.typePickup');

  return (
    <Pressable
      role="button"
      aria-label={t('booking.changePickup', { label })}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.pickupField,
        isFloating && styles.floatingField,
        pressed && interactionStyles.pressed,
      ]}
    >
      <StopSymbol kind="pickup" />
      <View style={layoutStyles.fill}>
        <Text variant="caption" tone="muted">
          {t('common.pickup')}
        </Text>
        <Text variant="label" tone={pickupLabel || canDetect ? 'neutral' : 'accent'} numberOfLines={1}>
          {label}
        </Text>
      </View>
      <Icon name="pencil" size={16} tone="muted" />
    </Pressable>
  );
}
