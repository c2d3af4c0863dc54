import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useBadgeCount } from '@/hooks/notifications/useNotifications';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      icon="notifications-outline"
      variant="floating"
      accessibilityLabel={t('notifications.title')}
      badgeCount={useBadgeCount()}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
