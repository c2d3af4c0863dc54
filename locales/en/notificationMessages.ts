import type { NotificationKey } from '@/domain/notification/notification';

export const notificationMessages = {
  driverAssigned: { title: 'Driver on the way', body: '{{driverName}} is coming in {{regNumber, plate}}.' },
  noDriverFound: { title: 'No driver found', body: 'Nobody nearby could take your ride. Please try again.' },
  driverSetOffline: {
    title: 'You are offline',
    body: 'Your phone stopped sending its location. Go online again to get rides.',
  },
  driverArrived: { title: 'Your driver is here', body: 'Look for {{regNumber, plate}} at the pickup.' },
  rideStarted: { title: 'Ride started', body: 'Have a safe trip.' },
  rideCompleted: { title: 'Ride completed', body: 'Your total is {{amount, rupees}}.' },
  cancelledByDriver: { title: 'Your driver cancelled', body: 'You pay nothing. Tap to find another driver.' },
  cancelledByRider: { title: 'The rider cancelled', body: 'You are free for the next ride.' },
  cancelledBySystem: { title: 'Ride cancelled', body: 'Tipahi cancelled this ride. There is no fee.' },
  ridePaid: { title: 'Payment done', body: 'You paid {{amount, rupees}} for your ride.' },
  ridePaymentFailed: {
    title: 'Payment failed',
    body: 'Your UPI payment of {{amount, rupees}} did not go through. Try again or pay another way.',
  },
  walletTooLow: {
    title: 'Not enough in your wallet',
    body: 'Add money or pay {{amount, rupees}} another way.',
  },
  cashDisputed: {
    title: 'Payment not received',
    body: 'Your driver did not get {{amount, rupees}} for your ride.',
  },
  paymentMovedToWallet: {
    title: 'Money added to your wallet',
    body: 'Your UPI payment of {{amount, rupees}} reached us late, so it is in your wallet.',
  },
  topUpSucceeded: { title: 'Money added', body: '{{amount, rupees}} is now in your wallet.' },
  topUpFailed: { title: 'Could not add money', body: '{{amount, rupees}} was not added to your wallet.' },
  collectCash: { title: 'Collect cash', body: 'The rider will now pay you {{amount, rupees}} in cash.' },
  riderPaidOnline: { title: 'Paid online', body: 'The rider paid {{amount, rupees}}. Do not collect cash.' },
  cancelFeeEarned: {
    title: 'Cancellation fee added',
    body: 'You earned {{amount, rupees}} for a ride that the rider cancelled.',
  },
  cancelFeeWaived: {
    title: 'Fee waived',
    body: 'You do not have to pay the {{amount, rupees}} cancellation fee.',
  },
  rideRefunded: { title: 'Refund added', body: 'Tipahi refunded {{amount, rupees}} to your wallet.' },
  disputeClosedAsPaid: {
    title: 'Ride marked as paid',
    body: 'Tipahi looked into your report and marked {{amount, rupees}} as paid in cash.',
  },
  payoutSent: { title: 'Payout sent', body: 'Tipahi paid you {{amount, rupees}}. Reference: {{reference}}.' },
  driverApproved: { title: 'You are approved', body: 'Go online to start getting rides.' },
  driverSetPending: {
    title: 'Account under review',
    body: 'You can take rides again once Tipahi approves you.',
  },
  driverSuspended: {
    title: 'Account suspended',
    body: 'You cannot take new rides for now. Tap for details.',
  },
  ticketAnswered: { title: 'We answered your report', body: 'Tap to read the answer.' },
} as const satisfies Record<NotificationKey, { title: string; body: string }>;
