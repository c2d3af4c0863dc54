import { movePoint } from '@/dev/simulator/route';
import { parseCancelReason } from '@/domain/ride/cancelReasons';
import { getFirstName } from '@/domain/ride/createRide';
import { getOfferId, getOfferRideId } from '@/domain/ride/offer';
import { canTransition, type RideStatus } from '@/domain/ride/stateMachine';
import { findTripError } from '@/domain/ride/tripLimits';

const STATUSES: RideStatus[] = [
  'requested',
  'accepted',
  'arrived',
  'started',
  'completed',
  'cancelled',
  'no_driver',
];
const PICKUP = { lat: 12.9716, lng: 77.5946 };

it('allows exactly the transitions of the ride state machine', () => {
  expect(
    STATUSES.flatMap((from) => STATUSES.filter((to) => canTransition(from, to)).map((to) => `${from} ${to}`)),
  ).toEqual([
    'requested accepted',
    'requested cancelled',
    'requested no_driver',
    'accepted arrived',
    'accepted cancelled',
    'arrived started',
    'arrived cancelled',
    'started completed',
  ]);
});

it.each([
  [99, 'trip_too_short'],
  [101, null],
  [99_999, null],
  [100_001, 'trip_too_long'],
])('classifies a trip of %d m as %s', (distanceM, expectedCode) => {
  expect(findTripError(PICKUP, movePoint(PICKUP, distanceM, 0))).toBe(expectedCode);
});

it.each([
  ['Asha Rao', 'Asha'],
  ['K. S. Ramesh', 'Ramesh'],
  ['ಮಂಜುನಾಥ ಗೌಡ', 'ಮಂಜುನಾಥ'],
  ['A. B.', 'A. B.'],
])('shows the driver %s as %s', (name, expectedName) => {
  expect(getFirstName(name)).toBe(expectedName);
});

it.each(['7f9c2ba4-e88f-4a1b-9d3e-1c2b3a4d5e6f', 'ride_1'])(
  'recovers rideId %s from an offer id',
  (rideId) => {
    expect(getOfferRideId(getOfferId(rideId, 12))).toBe(rideId);
  },
);

it("maps free text and the other role's reasons to other", () => {
  expect(parseCancelReason('driver', 'vehicle_problem')).toBe('vehicle_problem');
  expect(parseCancelReason('rider', 'vehicle_problem')).toBe('other');
  expect(parseCancelReason('driver', 'call me on 9876543210')).toBe('other');
});
