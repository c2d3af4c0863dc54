import type { Message } from '@/domain/chat/message';
import type { AppNotification } from '@/domain/notification/notification';
import {
  queryMessages,
  queryNotifications,
  queryUnreadNotifications,
  UNREAD_BATCH_SIZE,
} from '@/services/backend/queries/messagingQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineQueryListener } from '@/store/api/defineListener';
import { messagesReceived } from '@/store/slices/chatSlice';

const NOTIFICATION_TAGS = [{ type: 'Pages', id: 'notifications' }] as const;

export const messagingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchMessages: build.query(
      defineQueryListener(queryMessages, (rideId, messages) => messagesReceived({ rideId, messages })),
    ),
    getOlderMessages: build.query<Message[], Message>({
      query:
        ({ rideId, id, sentAt }) =>
        (backend) =>
          backend.fetchQuery(queryMessages(rideId, { id, value: sentAt })),
      keepUnusedDataFor: 0,
    }),
    watchNotifications: build.query(defineQueryListener(queryNotifications, 'notifications')),
    markNotificationRead: build.mutation<null, string>({
      query: (id) => (backend) => backend.markNotificationsRead([id]),
      invalidatesTags: (_result, error) => (error ? [] : NOTIFICATION_TAGS),
    }),
    markAllNotificationsRead: build.mutation<null, string>({
      query: (uid) => async (backend) => {
        let unread: AppNotification[];
        do {
          unread = await backend.fetchQuery(queryUnreadNotifications(uid));
          await backend.markNotificationsRead(unread.map(({ id }) => id));
        } while (unread.length === UNREAD_BATCH_SIZE);
      },
      invalidatesTags: (_result, error) => (error ? [] : NOTIFICATION_TAGS),
    }),
  }),
});
