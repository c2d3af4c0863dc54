import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import type { StatusTone } from '@/components/ui/tones';
import type { AppNotification, NotificationKey } from '@/domain/notification/notification';
import { useStyles } from '@/features/notifications/NotificationCard.styles';
import { formatRelativeDateTime } from '@/locales/formatDate';
import { translateStoredNotification } from '@/locales/translateNotification';

type Appearance = { icon: IconName; tone: StatusTone };

const APPEARANCES_BY_KIND: Record<AppNotification['kind'], Appearance> = {
  booking: { icon: 'car', tone: 'accent' },
  ride: { icon: 'navigate', tone: 'info' },
  payment: { icon: 'wallet', tone: 'success' },
};
const CANCELLATION: Appearance = { icon: 'close-circle', tone: 'warning' };
const PAYMENT_FAILURE: Appearance = { icon: 'alert-circle', tone: 'danger' };
const APPEARANCES_BY_KEY: Partial<Record<NotificationKey, Appearance>> = {
  cancelledByDriver: CANCELLATION,
  cancelledByRider: CANCELLATION,
  cancelledBySystem: CANCELLATION,
  cashDisputed: PAYMENT_FAILURE,
  driverArrived: { icon: 'location', tone: 'success' },
  noDriverFound: CANCELLATION,
  rideCompleted: { icon: 'flag', tone: 'info' },
  ridePaymentFailed: PAYMENT_FAILURE,
  topUpFailed: PAYMENT_FAILURE,
  walletTooLow: PAYMENT_FAILURE,
};

interface NotificationCardProps {
  notification: AppNotification;
  now: number;
  onPress: (notification: AppNotification) => void;
}

export function NotificationCard({ notification, now, onPress }: NotificationCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, messageKey, read, createdAt } = notification;
  const { title, body } = translateStoredNotification(t, notification);
  const { icon, tone } = APPEARANCES_BY_KEY[messageKey] ?? APPEARANCES_BY_KIND[kind];
  const time = formatRelativeDateTime(t, createdAt, now);

  return (
    <Card
      accessibilityLabel={t(read ? 'notifications.readLabel' : 'notifications.unreadLabel', {
        title,
        body,
        time,
      })}
      onPress={() => onPress(notification)}
      style={[styles.card, read && styles.readCard]}
      testID="notification"
    >
      <IconTile icon={icon} tone={read ? 'neutral' : tone} />
      <View style={layoutStyles.fill}>
        <Text variant={read ? 'body' : 'bodyStrong'}>{title}</Text>
        <Text variant="small" tone={read ? 'muted' : 'neutral'}>
          {body}
        </Text>
        <Text variant="caption" tone="muted" style={styles.time}>
          {time}
        </Text>
      </View>
      {!read && <View style={styles.unreadDot} />}
    </Card>
  );
}
