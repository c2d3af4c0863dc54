import { isBilledRide } from '@/domain/money/ridePayment';
import type { Ride } from '@/domain/ride/ride';
import { canTransition } from '@/domain/ride/stateMachine';

export const RIDE_FILTERS = ['live', 'past', 'disputed'] as const;
export type RideFilter = (typeof RIDE_FILTERS)[number];

export const DISPUTE_OUTCOMES = [
  'disputePaidInCash',
  'disputeChargedToWallet',
  'disputePaidByOperator',
] as const;
export type DisputeOutcome = (typeof DISPUTE_OUTCOMES)[number];

export type RideAction = 'cancel' | 'complete' | 'resolveDispute' | 'refund' | 'waiveFee';

export function getRefundableAmount(ride: Ride): number {
  return isBilledRide(ride) && ride.paymentStatus === 'paid' ? ride.amountDue - ride.refundedAmount : 0;
}

/** Returns what the operator can do to `ride`. The conditions exclude each other. */
export function getRideAction(ride: Ride): RideAction | null {
  if (canTransition(ride.status, 'cancelled')) return 'cancel';
  if (canTransition(ride.status, 'completed')) return 'complete';
  if (ride.disputedAt) return 'resolveDispute';
  if (ride.cancelFeeStatus === 'due') return 'waiveFee';
  return getRefundableAmount(ride) > 0 ? 'refund' : null;
}
