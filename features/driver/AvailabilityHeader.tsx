import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import type { StatusTone } from '@/components/ui/tones';
import { isAccountBlocked, type Availability } from '@/domain/driver/availability';

const SYMBOLS: Record<Availability, { icon: IconName; tone: StatusTone }> = {
  pending: { icon: 'hourglass', tone: 'info' },
  suspended: { icon: 'ban', tone: 'danger' },
  deletionPending: { icon: 'trash', tone: 'danger' },
  offline: { icon: 'moon', tone: 'neutral' },
  otherPhone: { icon: 'phone-portrait', tone: 'warning' },
  noSignal: { icon: 'cloud-offline', tone: 'warning' },
  locating: { icon: 'locate', tone: 'info' },
  staleLocation: { icon: 'location', tone: 'warning' },
  waiting: { icon: 'radio', tone: 'success' },
};

interface AvailabilityHeaderProps {
  availability: Availability;
  isOnline: boolean;
  isPending: boolean;
  onToggle: (online: boolean) => void;
}

export function AvailabilityHeader({
  availability,
  isOnline,
  isPending,
  onToggle,
}: AvailabilityHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={layoutStyles.row}>
      <IconTile {...SYMBOLS[availability]} />
      <View role="status" aria-live="polite" style={layoutStyles.fill} testID="driver-availability">
        <Text role="heading" variant="subheading">
          {t(`driver.availability.${availability}.title`)}
        </Text>
        <Text variant="small" tone="muted">
          {t(`driver.availability.${availability}.message`)}
        </Text>
      </View>
      {(isOnline || !isAccountBlocked(availability)) && (
        <Switch
          value={isOnline}
          onValueChange={onToggle}
          isDisabled={isPending}
          accessibilityLabel={t('driver.onlineSwitch')}
        />
      )}
    </View>
  );
}
