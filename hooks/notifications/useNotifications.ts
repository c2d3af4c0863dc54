import type { AppNotification } from '@/domain/notification/notification';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';
import { reportWriteResult } from '@/hooks/reportWriteResult';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useAppSelector } from '@/hooks/useStore';
import { queryNotifications } from '@/services/backend/queries/messagingQueries';
import { messagingApi } from '@/store/api/messagingApi';
import { selectBadgeCount } from '@/store/selectors/notifications';
import { selectUid } from '@/store/slices/sessionSlice';

interface NotificationsModel {
  list: PagedQuery<AppNotification>;
  hasUnread: boolean;
  isMarkingAllRead: boolean;
  markAllRead: () => void;
  openNotification: (notification: AppNotification) => void;
}

export function useBadgeCount(): number {
  return useAppSelector(selectBadgeCount);
}

export function useNotifications(): NotificationsModel {
  const uid = useAppSelector(selectUid) ?? '';
  const firstPage = messagingApi.endpoints.watchNotifications.useQueryState(uid).data;
  const list = usePagedQuery(queryNotifications(uid), firstPage);
  const [markRead] = messagingApi.useMarkNotificationReadMutation();
  const [markAllRead, { isLoading: isMarkingAllRead }] = messagingApi.useMarkAllNotificationsReadMutation();
  const openTarget = useOpenNotification();

  return {
    list,
    hasUnread: list.items.some(({ read }) => !read),
    isMarkingAllRead,
    markAllRead: () => void markAllRead(uid).then(reportWriteResult),
    openNotification(notification) {
      if (!notification.read) void markRead(notification.id).then(reportWriteResult);
      openTarget(notification);
    },
  };
}
