import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { interactionStyles } from '@/components/ui/interactionStyles';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useStyles } from '@/features/booking/home.styles';

interface DestinationButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

export function DestinationButton({ isDisabled, onPress }: DestinationButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      aria-label={t('booking.whereTo')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.destinationButton,
        isDisabled && interactionStyles.disabled,
        pressed && interactionStyles.pressed,
      ]}
    >
      <Icon name="search" tone="accent" />
      <Text variant="heading" style={layoutStyles.fill}>
        {t('booking.whereTo')}
      </Text>
      <View style={styles.destinationArrow}>
        <Icon name="arrow-forward" tone="onAccent" />
      </View>
    </Pressable>
  );
}
