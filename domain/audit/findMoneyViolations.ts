import type { DocumentOf } from '@/domain/data/collections';
import { isBilledRide } from '@/domain/money/ridePayment';
import { sumAmounts } from '@/domain/money/rupees';
import { getSignedAmount } from '@/domain/money/wallet';
import { calculateSum } from '@/domain/statistics';

export const MONEY_COLLECTIONS = [
  'driverBalances',
  'driverLedger',
  'paymentOrders',
  'rides',
  'users',
  'wallets',
  'walletTxns',
] as const;

/** Every document of these collections, or every one that belongs to a closed group of users. */
export type MoneyRecords = { [Name in (typeof MONEY_COLLECTIONS)[number]]: DocumentOf<Name>[] };

type Comparison = [subject: string, expected: number | boolean, actual: number | boolean];

function sumByKey(entries: [key: string | null, value: number][]): Map<string | null, number> {
  const totals = new Map<string | null, number>();
  for (const [key, value] of entries) totals.set(key, (totals.get(key) ?? 0) + value);
  return totals;
}

/** Compares the totals of each key on either side. A missing key has a total of 0. */
function compareTotals(
  subject: string,
  expectedEntries: [string | null, number][],
  actualEntries: [string | null, number][],
): Comparison[] {
  const expected = sumByKey(expectedEntries);
  const actual = sumByKey(actualEntries);
  return [...new Set([...expected.keys(), ...actual.keys()])].map((key) => [
    `${subject} ${key}`,
    expected.get(key) ?? 0,
    actual.get(key) ?? 0,
  ]);
}

function compareBalances({ wallets, walletTxns, driverBalances, driverLedger }: MoneyRecords): Comparison[] {
  const successfulTxns = walletTxns.filter(({ status }) => status === 'success');
  return [
    ...wallets.map(({ id, balance }): Comparison => [`wallet ${id} is negative`, false, balance < 0]),
    ...compareTotals(
      'balance of wallet',
      successfulTxns.map((txn) => [txn.userId, getSignedAmount(txn)]),
      wallets.map(({ id, balance }) => [id, balance]),
    ),
    ...compareTotals(
      'owedAmount of driver',
      driverLedger.map(({ driverId, owedAmount }) => [driverId, owedAmount]),
      driverBalances.map(({ id, owedAmount }) => [id, owedAmount]),
    ),
  ];
}

function compareRides({ rides, walletTxns, paymentOrders, driverLedger }: MoneyRecords): Comparison[] {
  const billedRides = rides.filter(isBilledRide);
  const paidRides = billedRides.filter(({ paymentStatus }) => paymentStatus === 'paid');
  const rideEntries = driverLedger.filter(({ type }) => type === 'ride');
  const walletOrderIds = new Set(walletTxns.map(({ orderId }) => orderId));
  const payments = [
    ...walletTxns.filter(({ type, status }) => type === 'ride_payment' && status === 'success'),
    ...paymentOrders.filter(({ id, status }) => status === 'success' && !walletOrderIds.has(id)),
    ...rideEntries.map(({ rideId, cashAmount }) => ({ rideId, amount: cashAmount })),
  ];
  return [
    ...billedRides.map((ride): Comparison => [
      `fareLineItems of ride ${ride.id}`,
      ride.amountDue,
      sumAmounts(ride.fareLineItems),
    ]),
    ...compareTotals(
      'payments for ride',
      paidRides.map(({ id, amountDue }) => [id, amountDue]),
      payments.map(({ rideId, amount }) => [rideId, amount]),
    ),
    ...compareTotals(
      "driver's share of ride",
      paidRides.map(({ id, finalFare }) => [id, finalFare]),
      rideEntries.map(({ rideId, cashAmount, owedAmount }) => [rideId, cashAmount + owedAmount]),
    ),
  ];
}

function compareRefunds({ rides, walletTxns }: MoneyRecords): Comparison[] {
  // A refund with an orderId is a late gateway payment, not the operator's money.
  const refunds = walletTxns.filter(({ type, orderId }) => type === 'refund' && !orderId);
  return [
    ...rides.map(({ id, paymentStatus, amountDue, refundedAmount }): Comparison => [
      `refundedAmount of ride ${id} exceeds its payment`,
      false,
      refundedAmount > (paymentStatus === 'paid' ? (amountDue ?? 0) : 0),
    ]),
    ...compareTotals(
      'refunds for ride',
      rides.map(({ id, refundedAmount }) => [id, refundedAmount]),
      refunds.map(({ rideId, amount }) => [rideId, amount]),
    ),
  ];
}

function compareCancelFees({ rides, users }: MoneyRecords): Comparison[] {
  const userIds = new Set(users.map(({ id }) => id));
  const charges = [
    ...users.flatMap((user) => user.cancelFeesDue),
    ...rides.flatMap((ride) => ride.carriedCancelFees),
  ];
  const chargedRideIds = new Set(charges.map(({ rideId }) => rideId));
  // The fee that a deleted user still owed is recorded only on the cancelled ride.
  const feeRides = rides.filter(
    ({ id, riderId, cancelFeeStatus }) =>
      cancelFeeStatus !== 'waived' && (userIds.has(riderId) || chargedRideIds.has(id)),
  );
  const paidCharges = rides.flatMap((ride) => (ride.paymentStatus === 'paid' ? ride.carriedCancelFees : []));
  return [
    ...compareTotals(
      'charges for the cancelFee of ride',
      feeRides.map(({ id, cancelFee }) => [id, cancelFee]),
      charges.map(({ rideId, amount }) => [rideId, amount]),
    ),
    ...compareTotals(
      'payments for the cancelFee of ride',
      rides.map(({ id, cancelFee, cancelFeeStatus }) => [id, cancelFeeStatus === 'paid' ? cancelFee : 0]),
      paidCharges.map(({ rideId, amount }) => [rideId, amount]),
    ),
  ];
}

function compareReceivedMoney(records: MoneyRecords): Comparison {
  const { paymentOrders, wallets, driverBalances, driverLedger, rides } = records;
  const payouts = driverLedger.filter(({ type }) => type === 'payout');
  const operatorFeeRides = rides.filter(
    (ride) => ride.cancelFeeStatus === 'paid' && ride.cancelFeeRecipient === 'operator',
  );
  return [
    'money held for riders, drivers and the operator',
    calculateSum([
      sumAmounts(paymentOrders.filter(({ status }) => status === 'success')),
      ...rides.map(({ refundedAmount }) => refundedAmount),
      ...payouts.map(({ owedAmount }) => owedAmount),
    ]),
    calculateSum([
      ...wallets.map(({ balance }) => balance),
      ...driverBalances.map(({ owedAmount }) => owedAmount),
      ...operatorFeeRides.map(({ cancelFee }) => cancelFee),
    ]),
  ];
}

/** Returns one message for each accounting invariant that `records` break. */
export function findMoneyViolations(records: MoneyRecords): string[] {
  return [
    ...compareBalances(records),
    ...compareRides(records),
    ...compareRefunds(records),
    ...compareCancelFees(records),
    compareReceivedMoney(records),
  ]
    .filter(([, expected, actual]) => expected !== actual)
    .map(([subject, expected, actual]) => `${subject}: expected ${expected}, received ${actual}`);
}
