import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationLink } from '@/app/chat/liveViews';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { NotificationCard } from '@/features/notifications/NotificationCard';
import { useConversations } from '@/hooks/chat/useConversation';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useServerTime } from '@/hooks/useServerTime';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { list, hasUnread, isMarkingAllRead, markAllRead, openNotification } = useNotifications();
  const { isGranted, requestPermission } = usePushPermission();
  const conversations = useConversations();
  const now = useServerTime(millisecondsInMinute);

  const header = (
    <>
      {!isGranted && (
        <Banner
          icon="notifications-off"
          message={t('notifications.permissionMessage')}
          action={{ label: t('notifications.turnOn'), onPress: requestPermission }}
        />
      )}
      {conversations.map(({ rideId }) => (
        <ConversationLink key={rideId} rideId={rideId} />
      ))}
    </>
  );

  return (
    <Screen
      testID="notifications-screen"
      title={t('notifications.title')}
      onBack={() => navigation.goBack()}
      actions={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            variant="soft"
            accessibilityLabel={t('notifications.markAllRead')}
            isLoading={isMarkingAllRead}
            onPress={markAllRead}
          />
        )
      }
      isScrollable={false}
    >
      <PagedList
        {...list}
        header={!isGranted || conversations.length > 0 ? header : undefined}
        separator="gap"
        renderItem={({ item }) => (
          <NotificationCard notification={item} now={now} onPress={openNotification} />
        )}
        emptyState={{
          illustration: 'notifications',
          title: t('notifications.emptyTitle'),
          message: t('notifications.emptyMessage'),
        }}
      />
    </Screen>
  );
}
