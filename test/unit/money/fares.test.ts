import { array, constant, integer, property, assert, record } from 'fast-check';

import { calculateBill, calculateFare, DEFAULT_FARE_RULES } from '@/domain/money/fares';
import { createRidePayment, type BilledRide } from '@/domain/money/ridePayment';
import { sumAmounts } from '@/domain/money/rupees';
import { i18n } from '@/locales';
import { formatFareNotes, formatReceiptText } from '@/locales/formatReceipt';
import { SAMPLE_AUTO_RULE } from '@/test/support/money/fareRules';

const t = i18n.getFixedT('en');

function createBilledRide(distanceM: number, durationS: number, fields: Partial<BilledRide> = {}) {
  const terms = { ...createRidePayment('cash'), fareRule: SAMPLE_AUTO_RULE, estFare: 10_500, ...fields };
  return {
    estDistanceM: 5000,
    estDurationS: 900,
    actualDistanceM: distanceM,
    actualDurationS: durationS,
    gapDistanceM: 0,
    ...terms,
    ...calculateBill(terms, { distanceM, durationS }),
  } as BilledRide;
}

describe('calculateFare', () => {
  it.each([
    [5000, 900, 10_500],
    [5000, 929, 10_500],
    [5000, 930, 10_600],
    [100, 60, 4000],
  ])('prices %d m in %d s at %d paise', (distanceM, durationS, expectedFare) => {
    expect(calculateFare(SAMPLE_AUTO_RULE, { distanceM, durationS })).toBe(expectedFare);
  });

  it.each(Object.values(DEFAULT_FARE_RULES))(
    'has a default $vehicleType cancelFee within 10% of any fare',
    (rule) => {
      expect(rule.cancelFee).toBeGreaterThan(0);
      expect(rule.cancelFee).toBeLessThanOrEqual(Math.min(rule.minFare / 10, 10_000));
    },
  );
});

describe('calculateBill', () => {
  it.each([
    ['a ride that ends early', 2500, 480, 6800],
    ['a ride above the cap', 12_000, 2400, 15_700],
    ['a ride that ends where it started', 0, 5, 4000],
  ])('bills %s', (_title, distanceM, durationS, expectedFare) => {
    const { finalFare, fareLineItems } = createBilledRide(distanceM, durationS);
    expect([finalFare, sumAmounts(fareLineItems)]).toEqual([expectedFare, expectedFare]);
  });

  it('returns integer lines that add up to amountDue, with a whole-rupee fare within the cap', () => {
    const amount = integer({ min: 0, max: 20_000 });
    const rules = record({
      vehicleType: constant('auto' as const),
      baseFare: amount,
      perKm: amount,
      perMin: amount,
      minFare: amount,
      cancelFee: amount,
    });
    const trips = record({
      distanceM: integer({ min: 0, max: 200_000 }),
      durationS: integer({ min: 0, max: 21_600 }),
    });
    const fees = array(record({ rideId: constant('ride'), amount }), { maxLength: 3 });
    assert(
      property(rules, trips, trips, fees, (fareRule, estimate, trip, carriedCancelFees) => {
        const estFare = calculateFare(fareRule, estimate);
        const { finalFare, amountDue, fareLineItems } = calculateBill(
          { fareRule, estFare, carriedCancelFees },
          trip,
        );
        expect(sumAmounts(fareLineItems)).toBe(amountDue);
        expect(fareLineItems.every((item) => Number.isInteger(item.amount))).toBe(true);
        expect(
          Math.abs(sumAmounts(fareLineItems.filter(({ kind }) => kind === 'rounding'))),
        ).toBeLessThanOrEqual(51);
        expect(finalFare % 100).toBe(0);
        expect(finalFare).toBeLessThanOrEqual(1.5 * estFare);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});

describe('receipt text', () => {
  it('lists each calculation', () => {
    const ride = createBilledRide(12_034, 2412, {
      id: 'ride-1',
      vehicleType: 'auto',
      pickupLabel: 'MG Road',
      dropLabel: 'Tea & {{Co}} $t(common.back)',
      completedAt: Date.parse('2027-01-07T10:35:00Z'),
      driver: {
        name: 'Ravi',
        regNumber: 'KA01AB1234',
        makeModel: 'Bajaj RE',
        ratingAvg: null,
        photoId: null,
      },
      carriedCancelFees: [{ rideId: 'ride-0', amount: 1000 }],
      paymentStatus: 'paid',
      gapDistanceM: 800,
    });
    expect(formatReceiptText(t, ride).split('\n').filter(Boolean)).toEqual([
      'Tipahi receipt',
      '7 Jan 2027, 4:05 pm',
      'Pickup: MG Road',
      'Drop: Tea & {{Co}} $t(common.back)',
      'Driver: Ravi',
      'Vehicle: Auto · KA 01 AB 1234',
      'Ride ID: ride-1',
      'Base fare: ₹30',
      '12.034 km × ₹12/km: ₹144.41',
      '40 min 12 sec × ₹1/min: ₹40.20',
      'Rounding: ₹0.39',
      'Fare cap discount: −₹58',
      'Earlier cancellation fee: ₹10',
      'Total: ₹167',
      'Paid in cash',
      'The ride was longer than expected, so the fare stops at 1.5 times the ₹105 estimate.',
      'GPS dropped out, so 800 m of the distance is estimated.',
    ]);
  });

  it.each([
    [5000, 900, 'same as the estimate'],
    [0, 5, 'minimum fare'],
    [7000, 840, 'above the ₹105 estimate because the ride was 2 km longer'],
    [4900, 1800, 'above the ₹105 estimate because the ride took 15 min more'],
    [2500, 960, 'below the ₹105 estimate because the ride was 2.5 km shorter'],
    [5050, 480, 'below the ₹105 estimate because the ride took 7 min less'],
  ])('explains the fare of %d m in %d s', (distanceM, durationS, expectedText) => {
    expect(formatFareNotes(t, createBilledRide(distanceM, durationS))).toEqual([
      expect.stringContaining(expectedText),
    ]);
  });
});
