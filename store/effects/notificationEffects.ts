import { REMEMBER_REHYDRATED } from 'redux-remember';

import { isAwaitingAcknowledgement } from '@/domain/notification/fallbackSms';
import type { AppNotification } from '@/domain/notification/notification';
import { MAX_PUSH_AGE_MS, type PushMessage } from '@/domain/notification/pushMessage';
import { i18n } from '@/locales';
import { translateStoredNotification } from '@/locales/translateNotification';
import { messagingApi } from '@/store/api/messagingApi';
import { keepSubscribed } from '@/store/effects/keepSubscribed';
import { getServerTime } from '@/store/getServerTime';
import { selectLatestNotifications } from '@/store/selectors/notifications';
import { selectUser } from '@/store/selectors/session';
import { foregroundChanged, selectIsForeground, selectUid, uidChanged } from '@/store/slices/sessionSlice';
import { snapshotReceived } from '@/store/slices/snapshotsSlice';
import type { AppThunk, RootState, StartListening } from '@/store/types';

/** A rider is asked for the permission after booking, when its purpose is clear. */
function selectNeedsPushPermission(state: RootState): boolean {
  const user = selectUser(state);
  return user?.role === 'driver' || Boolean(user?.activeRideId);
}

function collectIds(notifications: AppNotification[] | undefined): Set<string> | null {
  return notifications ? new Set(notifications.map(({ id }) => id)) : null;
}

function createPushMessage(notification: AppNotification): PushMessage {
  const { id, messageKey, rideId } = notification;
  return {
    id,
    ...translateStoredNotification(i18n.t, notification),
    payload: { type: 'notification', id, messageKey, rideId },
  };
}

/** Acknowledges the notification with `id`, or all of them. A failure is ignored, since it costs only an SMS. */
function acknowledgeNotifications(id?: string): AppThunk {
  return (_dispatch, getState, { backend }) => {
    const ids = (selectLatestNotifications(getState()) ?? [])
      .filter((notification) => isAwaitingAcknowledgement(notification) && (!id || notification.id === id))
      .map((notification) => notification.id);
    if (ids.length > 0) backend.acknowledgeNotifications(ids).catch(() => undefined);
  };
}

/** A notification is acknowledged once the user can see it: in the open app, or as a system notification. */
export function startNotificationEffects(startListening: StartListening): void {
  /** Null until the first snapshot after a launch or sign-in, which the foreground does not display. */
  let previousIds: Set<string> | null = null;
  let isRegistered = false;

  keepSubscribed(startListening, messagingApi.endpoints.watchNotifications, selectUid);

  startListening({
    type: REMEMBER_REHYDRATED,
    effect(_action, listener) {
      listener.extra.push.onMessage(({ id }) => {
        if (!selectIsForeground(listener.getState())) listener.dispatch(acknowledgeNotifications(id));
      });
    },
  });

  startListening({
    actionCreator: snapshotReceived,
    async effect({ payload }, listener) {
      const notifications = payload.notifications?.value;
      if (!notifications) return;
      if (selectIsForeground(listener.getState())) {
        listener.dispatch(acknowledgeNotifications());
      } else {
        // When the location task launches the app, no screen shows the events since the stored snapshot.
        previousIds ??= collectIds(selectLatestNotifications(listener.getOriginalState()));
      }

      const minCreatedAt = getServerTime(listener.getState()) - MAX_PUSH_AGE_MS;
      const added = notifications.filter(
        ({ id, read, createdAt }) =>
          previousIds && !previousIds.has(id) && !read && createdAt >= minCreatedAt,
      );
      previousIds = collectIds(notifications);
      for (const notification of added.reverse())
        await listener.extra.push.displayMessage(createPushMessage(notification));
    },
  });

  startListening({
    actionCreator: foregroundChanged,
    effect({ payload: isForeground }, { dispatch }) {
      if (isForeground) dispatch(acknowledgeNotifications());
    },
  });

  startListening({
    predicate: (_action, state) =>
      !isRegistered && selectIsForeground(state) && selectNeedsPushPermission(state),
    async effect(_action, { extra: { push } }) {
      isRegistered = true;
      await push.register();
    },
  });

  startListening({
    actionCreator: uidChanged,
    async effect(_action, { extra: { push }, getOriginalState }) {
      previousIds = null;
      if (selectUid(getOriginalState())) await push.dismissAllMessages();
    },
  });
}
