import * as Notifications from 'expo-notifications';

import type { PushMessage, PushPayload } from '@/domain/notification/pushMessage';
import { i18n } from '@/locales';
import { OFFER_NOTIFICATION_ID } from '@/services/device/offerAlert';
import type { Unsubscribe } from '@/services/subscription';

export const UPDATES_CHANNEL_ID = 'ride-updates';

/** `blocked` means that the system shows no further prompt, so only its settings can grant the permission. */
export type PushPermission = 'granted' | 'requestable' | 'blocked';

/** System notifications. There is no push vendor: the app's Firestore listeners call `displayMessage`. */
export interface PushService {
  /** Prompts for the permission if it is `requestable`. */
  register(): Promise<PushPermission>;
  getPermission(): Promise<PushPermission>;
  /** Does nothing without the permission. */
  displayMessage(message: PushMessage): Promise<void>;
  dismissMessage(id: string): Promise<void>;
  dismissAllMessages(): Promise<void>;
  /** Reports each message that has been displayed. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Reports each tap once, including one that launched the app or came before the subscription. */
  onMessageOpened(listener: (payload: PushPayload) => void): Unsubscribe;
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

async function getPermission(): Promise<PushPermission> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

/** Has no effect on iOS. On an existing channel it updates the name, which follows the app's language. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(UPDATES_CHANNEL_ID, {
    name: i18n.t('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export function createDevicePush(): PushService {
  const messageListeners = new Set<(message: PushMessage) => void>();

  // The handler applies in the foreground only, where the offer card replaces the banner.
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isOffer = request.identifier === OFFER_NOTIFICATION_ID;
      return {
        shouldShowBanner: !isOffer,
        // Android plays the sound of a notification that is not shown, even without the permission.
        shouldShowList: !isOffer || (await getPermission()) === 'granted',
        shouldPlaySound: true,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async register() {
      // Android 13 shows the prompt only after a channel exists.
      await createChannel();
      const permission = await getPermission();
      return permission === 'requestable'
        ? convertPermission(await Notifications.requestPermissionsAsync())
        : permission;
    },
    getPermission,
    async displayMessage(message) {
      if ((await getPermission()) !== 'granted') return;
      const { id, title, body, payload } = message;
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          priority: Notifications.AndroidNotificationPriority.HIGH,
          data: { payload },
        },
        trigger: { channelId: UPDATES_CHANNEL_ID },
      });
      for (const listener of messageListeners) listener(message);
    },
    dismissMessage: (id) => Notifications.dismissNotificationAsync(id),
    dismissAllMessages: () => Notifications.dismissAllNotificationsAsync(),
    onMessage(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    onMessageOpened(listener) {
      function consumeResponse(response: Notifications.NotificationResponse | null): void {
        const payload = response?.notification.request.content.data?.payload as PushPayload | undefined;
        if (!payload) return;
        Notifications.clearLastNotificationResponse();
        listener(payload);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
      consumeResponse(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
