import { millisecondsInMinute } from 'date-fns/constants';

import type { AppNotification } from '@/domain/notification/notification';

/** An older event, which arrives after a long disconnection, appears in the app only. */
export const MAX_PUSH_AGE_MS = 5 * millisecondsInMinute;

export type NotificationReference = Pick<AppNotification, 'id' | 'messageKey' | 'rideId'>;

/** Identifies what a tap opens. The system stores it as JSON while the app is closed. */
export type PushPayload =
  { type: 'chat'; rideId: string } | ({ type: 'notification' } & NotificationReference);

export interface PushMessage {
  /** A message replaces a displayed one with the same id. */
  id: string;
  title: string;
  body: string;
  payload: PushPayload;
}
