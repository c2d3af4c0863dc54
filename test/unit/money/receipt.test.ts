import { calculateBill } from '@/domain/money/fares';
import { createRidePayment, type BilledRide } from '@/domain/money/ridePayment';
import { getChargedAmount } from '@/domain/ride/rideHistory';
import { i18n } from '@/locales';
import { formatReceiptText } from '@/locales/formatReceipt';
import { SAMPLE_AUTO_RULE } from '@/test/support/money/fareRules';

const TERMS = { ...createRidePayment('upi'), fareRule: SAMPLE_AUTO_RULE, estFare: 10_500 } as BilledRide;
const RIDE = {
  ...TERMS,
  ...calculateBill(TERMS, { distanceM: 5000, durationS: 900 }),
  actualDistanceM: 5000,
  actualDurationS: 900,
  completedAt: 0,
  pickupLabel: 'MG Road',
  dropLabel: 'Indiranagar',
  vehicleType: 'auto',
  driver: { name: 'Ravi Kumar', regNumber: 'KA01AB1234' },
} as BilledRide;

it('shows the registration as it is on the plate', () => {
  expect(formatReceiptText(i18n.t, RIDE)).toContain('Auto · KA 01 AB 1234');
});

it('notes a refund only if there is one', () => {
  expect(formatReceiptText(i18n.t, RIDE)).not.toContain('refunded');
  expect(formatReceiptText(i18n.t, { ...RIDE, refundedAmount: 2000 })).toContain('Refunded to wallet: ₹20');
});

it.each([
  ['due', 1000],
  ['paid', null],
  ['waived', null],
] as const)(
  'lists a cancelled ride whose fee is %s with the amount %s',
  (cancelFeeStatus, expectedAmount) => {
    expect(getChargedAmount({ ...RIDE, amountDue: null, cancelFee: 1000, cancelFeeStatus })).toBe(
      expectedAmount,
    );
  },
);
