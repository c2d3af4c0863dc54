import type { PushMessage, PushPayload } from '@/domain/notification/pushMessage';
import type { PushPermission, PushService } from '@/services/device/push';

const PERMISSIONS: Record<NotificationPermission, PushPermission> = {
  default: 'requestable',
  denied: 'blocked',
  granted: 'granted',
};

/** Displays messages with the browser's Notification API. */
export function createBrowserPush(): PushService {
  const displayedById = new Map<string, Notification>();
  const messageListeners = new Set<(message: PushMessage) => void>();
  const openListeners = new Set<(payload: PushPayload) => void>();

  return {
    register: async () => PERMISSIONS[await Notification.requestPermission()],
    getPermission: () => Promise.resolve(PERMISSIONS[Notification.permission]),
    displayMessage(message) {
      if (Notification.permission === 'granted') {
        const notification = new Notification(message.title, { body: message.body, tag: message.id });
        notification.onclick = () => {
          window.focus();
          for (const listener of openListeners) listener(message.payload);
        };
        displayedById.set(message.id, notification);
        for (const listener of messageListeners) listener(message);
      }
      return Promise.resolve();
    },
    dismissMessage: (id) => Promise.resolve(displayedById.get(id)?.close()),
    dismissAllMessages: () => Promise.resolve(displayedById.forEach((notification) => notification.close())),
    onMessage(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    onMessageOpened(listener) {
      openListeners.add(listener);
      return () => void openListeners.delete(listener);
    },
  };
}
