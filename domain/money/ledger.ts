import type { CollectionStatus } from '@/domain/money/ridePayment';
import type { PaymentMethod } from '@/domain/money/types';

/** Once a ride or fee is settled, earnedAmount equals cashAmount plus owedAmount. */
export interface LedgerAmounts {
  earnedAmount: number;
  /** Cash that the driver collected, including cancellation fees that belong to someone else. */
  cashAmount: number;
  /** The change in what the operator owes the driver. */
  owedAmount: number;
}

/** One line of a driver's account. Entries of type `ride` are also the driver's trip history. */
export interface LedgerEntry extends LedgerAmounts {
  id: string;
  driverId: string;
  type: 'ride' | 'cancel_fee' | 'payout';
  status: CollectionStatus;
  rideId: string | null;
  trip: LedgerTrip | null;
  createdAt: number;
}

export interface LedgerTrip {
  pickupLocality: string;
  dropLocality: string;
  distanceM: number;
  durationS: number;
  paymentMethod: PaymentMethod;
  /** What the rider pays. */
  amountDue: number;
}

export interface DailyEarnings extends LedgerAmounts {
  /** 00:00 IST, in epoch milliseconds. */
  dayStart: number;
  tripCount: number;
}

/** Running totals of one driver's ledger. The id is the driver's uid. */
export interface DriverBalance {
  id: string;
  /** The sum of every entry's owedAmount. Negative when the driver owes the operator. */
  owedAmount: number;
  /** Totals of the most recent days with earnings, oldest first. Payouts are not counted. */
  recentDays: DailyEarnings[];
}

/** A driver's answer about a ride's cash. */
export interface CashAnswer {
  kind: 'collected' | 'notPaid';
  entry: LedgerEntry;
}
