import type { NotificationKey } from '@/domain/notification/notification';

export const notificationMessages = {
  driverAssigned: { title: 'Driver on the way', body: '{{driverName}} is coming in {{regNumber}}.' },
  noDriverFound: { title: 'No driver found', body: 'Nobody nearby could take your ride. Please try again.' },
  driverArrived: { title: 'Your driver is here', body: 'Look for {{regNumber}} at the pickup.' },
  rideStarted: { title: 'Ride started', body: 'Have a safe trip.' },
  rideCompleted: { title: 'Ride completed', body: 'Your total is {{amount, rupees}}.' },
  cancelledByDriver: { title: 'Your driver cancelled', body: 'You pay nothing. Tap to find another driver.' },
  cancelledByRider: { title: 'The rider cancelled', body: 'You are free for the next ride.' },
  cancelledBySystem: { title: 'Ride cancelled', body: 'Tipahi cancelled this ride. There is no fee.' },
  ridePaid: { title: 'Payment done', body: 'You paid {{amount, rupees}} for your ride.' },
} as const satisfies Record<NotificationKey, { title: string; body: string }>;
