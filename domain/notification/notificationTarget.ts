import type { User } from '@/domain/account/user';
import type { NotificationKey } from '@/domain/notification/notification';
import type { NotificationReference } from '@/domain/notification/pushMessage';

type FixedScreen = 'main' | 'drive' | 'earnings' | 'wallet' | 'reports';

/** `rideOutcome` puts an ended ride back on the main screen, to pay for it or to search again. */
export type NotificationTarget =
  { screen: FixedScreen } | { screen: 'rideDetail' | 'rideOutcome'; rideId: string };

/** Must list every key that only drivers receive with a rideId, since a driver cannot open a past ride. */
const FIXED_SCREENS: Partial<Record<NotificationKey, FixedScreen>> = {
  cancelFeeEarned: 'earnings',
  cancelledByRider: 'drive',
  collectCash: 'drive',
  disputeClosedAsPaid: 'earnings',
  driverApproved: 'drive',
  driverSetOffline: 'drive',
  driverSetPending: 'drive',
  driverSuspended: 'drive',
  paymentMovedToWallet: 'wallet',
  payoutSent: 'earnings',
  rideRefunded: 'wallet',
  riderPaidOnline: 'earnings',
  ticketAnswered: 'reports',
  topUpFailed: 'wallet',
  topUpSucceeded: 'wallet',
};

const SEARCH_AGAIN_KEYS: readonly NotificationKey[] = ['cancelledByDriver', 'noDriverFound'];

export function getNotificationTarget(
  { messageKey, rideId }: Omit<NotificationReference, 'id'>,
  user: Pick<User, 'role' | 'activeRideId' | 'unpaidRideIds'>,
  currentRideId: string | null,
): NotificationTarget {
  const fixedScreen = FIXED_SCREENS[messageKey];
  if (fixedScreen) return { screen: fixedScreen };
  if (!rideId || rideId === currentRideId) return { screen: 'main' };
  // Both parties receive this key.
  if (messageKey === 'cancelledBySystem' && user.role === 'driver') return { screen: 'main' };
  const needsAction = user.unpaidRideIds.includes(rideId) || SEARCH_AGAIN_KEYS.includes(messageKey);
  return { screen: needsAction && !user.activeRideId ? 'rideOutcome' : 'rideDetail', rideId };
}
