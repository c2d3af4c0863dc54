import { doc, getDoc, serverTimestamp, setDoc, writeBatch } from 'firebase/firestore/lite';

import type { NewMessage } from '@/domain/chat/message';
import type { FirebaseConnection } from '@/services/backend/connection';
import { convertToApiError } from '@/services/backend/errors';

export interface MessagingWrites {
  /** Tells the server that these notifications have reached the user, so that it sends no SMS for them. */
  acknowledgeNotifications(ids: string[]): Promise<void>;
  /** Sending a stored message again succeeds and changes nothing. */
  createMessage(message: NewMessage): Promise<void>;
  markNotificationsRead(ids: string[]): Promise<void>;
}

export function createMessagingWrites({ liteFirestore }: FirebaseConnection): MessagingWrites {
  function updateNotifications(ids: string[], fields: object): Promise<void> {
    const batch = writeBatch(liteFirestore);
    for (const id of ids) batch.update(doc(liteFirestore, 'notifications', id), fields);
    return batch.commit();
  }

  return {
    acknowledgeNotifications: (ids) => updateNotifications(ids, { acknowledgedAt: serverTimestamp() }),
    async createMessage({ id, ...fields }) {
      const reference = doc(liteFirestore, 'messages', id);
      try {
        await setDoc(reference, { ...fields, sentAt: serverTimestamp() });
      } catch (error) {
        // Messages are create-only, so the rules also deny the repeat of a write whose response was lost.
        if (convertToApiError(error).code !== 'forbidden' || !(await getDoc(reference)).exists()) throw error;
      }
    },
    markNotificationsRead: (ids) => updateNotifications(ids, { read: true }),
  };
}
