import type { AppNotification } from '@/domain/notification/notification';
import { selectUnreadMessageCount } from '@/store/slices/chatSlice';
import { selectUid } from '@/store/slices/sessionSlice';
import { selectSnapshot } from '@/store/slices/snapshotsSlice';
import type { RootState } from '@/store/types';

/** Returns the first page, newest first, or undefined while it loads. */
export function selectLatestNotifications(state: RootState): AppNotification[] | undefined {
  return selectSnapshot(state, 'notifications', selectUid(state));
}

/** Counts chat messages too, since the Notifications screen lists the open conversations. */
export function selectBadgeCount(state: RootState): number {
  const unreadCount = selectLatestNotifications(state)?.filter(({ read }) => !read).length ?? 0;
  return unreadCount + selectUnreadMessageCount(state);
}
