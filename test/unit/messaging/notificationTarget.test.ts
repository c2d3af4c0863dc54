import type { User } from '@/domain/account/user';
import type { NotificationKey } from '@/domain/notification/notification';
import { getNotificationTarget } from '@/domain/notification/notificationTarget';

it.each<[NotificationKey, Partial<User>, string]>([
  ['driverArrived', { activeRideId: 'ride' }, 'main'],
  ['driverArrived', {}, 'rideDetail'],
  ['ridePaid', {}, 'rideDetail'],
  ['ridePaymentFailed', { unpaidRideIds: ['ride'] }, 'rideOutcome'],
  ['cashDisputed', { unpaidRideIds: ['ride'], activeRideId: 'later-ride' }, 'rideDetail'],
  ['cancelledByDriver', {}, 'rideOutcome'],
  ['cancelledByDriver', { activeRideId: 'later-ride' }, 'rideDetail'],
  ['cancelledBySystem', { role: 'driver' }, 'main'],
  ['collectCash', { role: 'driver' }, 'drive'],
  ['riderPaidOnline', { role: 'driver' }, 'earnings'],
  ['paymentMovedToWallet', {}, 'wallet'],
])('opens %s for the user %j on %s', (messageKey, userFields, expectedScreen) => {
  const user = { role: 'rider' as const, activeRideId: null, unpaidRideIds: [], ...userFields };
  expect(getNotificationTarget({ messageKey, rideId: 'ride' }, user, user.activeRideId).screen).toBe(
    expectedScreen,
  );
});
