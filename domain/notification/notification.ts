import { millisecondsInDay } from 'date-fns/constants';

export const NOTIFICATION_RETENTION_MS = 90 * millisecondsInDay;

/** Maps each `messageKey` to its kind. `notificationMessages` in locales/ holds the text. */
export const NOTIFICATION_KINDS = {
  driverAssigned: 'booking',
  noDriverFound: 'booking',
  driverSetOffline: 'booking',
  driverArrived: 'ride',
  rideStarted: 'ride',
  rideCompleted: 'ride',
  cancelledByDriver: 'ride',
  cancelledByRider: 'ride',
  cancelledBySystem: 'ride',
  ridePaid: 'payment',
  ridePaymentFailed: 'payment',
  walletTooLow: 'payment',
  cashDisputed: 'payment',
  paymentMovedToWallet: 'payment',
  topUpSucceeded: 'payment',
  topUpFailed: 'payment',
  collectCash: 'payment',
  riderPaidOnline: 'payment',
  cancelFeeEarned: 'payment',
  cancelFeeWaived: 'payment',
  rideRefunded: 'payment',
  disputeClosedAsPaid: 'payment',
  payoutSent: 'payment',
  driverApproved: 'booking',
  driverSetPending: 'booking',
  driverSuspended: 'booking',
  ticketAnswered: 'ride',
} as const;

export type NotificationKey = keyof typeof NOTIFICATION_KINDS;

export interface AppNotification {
  id: string;
  userId: string;
  kind: (typeof NOTIFICATION_KINDS)[NotificationKey];
  messageKey: NotificationKey;
  messageParams: Record<string, string | number>;
  /** English text. The app translates messageKey instead when it knows the key. */
  title: string;
  body: string;
  rideId: string | null;
  read: boolean;
  /** When the app reported that the user could see it. Set only for keys with an SMS fallback. */
  acknowledgedAt?: number;
  smsSentAt?: number | null;
  createdAt: number;
  purgeAt: number;
}
