import { DEFAULT_DURATIONS } from '@/domain/durations';
import { createTestServer, PICKUP_POINT, type TestServer, type TestUser } from '@/test/support/server';
import { expectRefusal } from '@/test/support/server/expectRefusal';

const { freeCancelPeriodMs, pickupTimeoutMs, tripTimeoutMs } = DEFAULT_DURATIONS;

let server: TestServer;
let rider: TestUser;
let driver: TestUser;
let rideId: string;
let otp: string;

beforeEach(async () => {
  server = createTestServer();
  [rider, driver] = await Promise.all([server.createRider(), server.createDriver()]);
  rideId = await server.bookRide(rider);
  ({ otp } = await server.getDocument('rideOtps', rideId));
});

const getRide = () => server.getDocument('rides', rideId);
const createWrongOtp = (offset = 1) => String((Number(otp) + offset) % 10_000).padStart(4, '0');

async function listMessageKeys({ uid }: TestUser) {
  return (await server.listDocuments('notifications', { userId: uid }))
    .map(({ messageKey }) => messageKey)
    .sort();
}

async function expectPartiesReleased() {
  expect(await server.listDocuments('users', { activeRideId: null })).toHaveLength(2);
  expect(await server.getDocument('driverProfiles', driver.uid)).toMatchObject({
    activeRideId: null,
    activeOfferId: null,
  });
}

describe('markArrived and startRide', () => {
  it('start the ride on the correct OTP, and notify the rider once when repeated', async () => {
    await server.advanceRide(rideId, driver, 'arrived');
    await driver.call('markArrived', { rideId });
    await expect(driver.call('startRide', { rideId, otp: createWrongOtp() })).rejects.toMatchObject({
      code: 'invalid_otp',
      params: { remainingAttemptCount: 4 },
    });
    expect(await getRide()).toMatchObject({ status: 'arrived', otpVerified: false, otpFailureCount: 1 });

    await driver.call('startRide', { rideId, otp });
    const startedRide = await getRide();
    expect(startedRide).toMatchObject({
      status: 'started',
      otpVerified: true,
      startedAt: server.clock.now(),
    });
    server.clock.advance(1000);
    await driver.call('startRide', { rideId, otp });
    await driver.call('markArrived', { rideId });
    expect(await getRide()).toEqual(startedRide);
    expect(await listMessageKeys(rider)).toEqual(['driverArrived', 'driverAssigned', 'rideStarted']);
  });

  it('give the same refusal for a correct and a wrong OTP before arrival', async () => {
    await server.advanceRide(rideId, driver, 'accepted');
    for (const guess of [otp, createWrongOtp()]) {
      await expectRefusal(driver.call('startRide', { rideId, otp: guess }), 'invalid_ride_status');
    }
  });

  it('refuse the rider and another driver', async () => {
    await server.advanceRide(rideId, driver, 'arrived');
    for (const [user, code] of [
      [rider, 'forbidden'],
      [await server.createDriver(), 'not_found'],
    ] as const) {
      await expect(user.call('markArrived', { rideId })).rejects.toMatchObject({ code });
      await expect(user.call('startRide', { rideId, otp })).rejects.toMatchObject({ code });
    }
  });

  it('lock the ride after 5 invalid OTP attempts, after which the rider cancels with no fee', async () => {
    await server.advanceRide(rideId, driver, 'arrived');
    const codes: unknown[] = [];
    for (const guess of [...[1, 2, 3, 4, 5].map(createWrongOtp), otp]) {
      codes.push(await driver.call('startRide', { rideId, otp: guess }).catch(({ code }) => code));
    }
    expect(codes).toEqual([...Array(4).fill('invalid_otp'), 'otp_locked', 'otp_locked']);
    await rider.call('cancelRide', { rideId });
    expect(await getRide()).toMatchObject({ status: 'cancelled', cancelReason: 'otp_locked', cancelFee: 0 });
  });

  it('check no more than 5 of 8 concurrent guesses', async () => {
    await server.advanceRide(rideId, driver, 'arrived');
    const codes = await Promise.all(
      [1, 2, 3, 4, 5, 6, 7, 8].map((offset) =>
        driver.call('startRide', { rideId, otp: createWrongOtp(offset) }).catch(({ code }) => code),
      ),
    );
    expect(codes.sort()).toEqual([...Array(4).fill('invalid_otp'), ...Array(4).fill('otp_locked')]);
    expect((await getRide()).otpFailureCount).toBe(5);
  });
});

describe('cancelRide', () => {
  it.each([
    ['rider', 'plans_changed', 'cancelledByRider'],
    ['driver', 'vehicle_problem', 'cancelledByDriver'],
  ] as const)(
    'by the %s releases both parties and notifies the other one once',
    async (role, reason, messageKey) => {
      const [canceller, otherParty] = role === 'rider' ? [rider, driver] : [driver, rider];
      await server.advanceRide(rideId, driver, 'accepted');
      await canceller.call('cancelRide', { rideId, reason });
      await canceller.call('cancelRide', { rideId });
      await otherParty.call('cancelRide', { rideId });
      expect(await getRide()).toMatchObject({
        status: 'cancelled',
        cancelledBy: role,
        cancelReason: reason,
        cancelFee: 0,
        deadlineAt: null,
      });
      expect(await server.listDocuments('notifications', { kind: 'ride' })).toMatchObject([
        { userId: otherParty.uid, messageKey },
      ]);
      await expectPartiesReleased();
    },
  );

  it('asks again when a request sent while free arrives after the fee starts', async () => {
    const {
      fareRule: { cancelFee },
    } = await server.advanceRide(rideId, driver, 'accepted');
    server.clock.advance(freeCancelPeriodMs + 1);
    await expect(rider.call('cancelRide', { rideId })).rejects.toMatchObject({
      code: 'cancel_fee_not_accepted',
      params: { cancelFee },
    });
    expect((await getRide()).status).toBe('accepted');
    await rider.call('cancelRide', { rideId, acceptedCancelFee: cancelFee });
    expect(await getRide()).toMatchObject({ status: 'cancelled', cancelFee });
  });

  it('returns a carried fee to the rider once when the next search finds no driver', async () => {
    const {
      fareRule: { cancelFee },
    } = await server.advanceRide(rideId, driver, 'arrived');
    await rider.call('cancelRide', { rideId, acceptedCancelFee: cancelFee });
    const expectedFees = [{ rideId, amount: cancelFee }];
    const nextRideId = await server.bookRide(rider, { vehicleType: 'cab' });
    expect((await server.getDocument('rides', nextRideId)).carriedCancelFees).toEqual(expectedFees);
    server.clock.advance(90_000);
    await rider.call('cancelRide', { rideId: nextRideId });
    await server.runSweepJobs();
    expect((await server.getDocument('rides', nextRideId)).status).toBe('no_driver');
    expect((await server.getDocument('users', rider.uid)).cancelFeesDue).toEqual(expectedFees);
  });

  it('refuses both parties once the ride has started', async () => {
    await server.advanceRide(rideId, driver, 'started');
    for (const party of [rider, driver]) {
      await expectRefusal(party.call('cancelRide', { rideId }), 'invalid_ride_status');
    }
  });

  it('leaves nobody assigned when it races with acceptOffer', async () => {
    const { id: offerId } = await server.getPendingOffer(driver);
    await Promise.allSettled([driver.call('acceptOffer', { offerId }), rider.call('cancelRide', { rideId })]);
    expect((await getRide()).status).toBe('cancelled');
    await expectPartiesReleased();
  });
});

describe('timeouts', () => {
  it('end a search whose tasks were all lost', async () => {
    server.clock.advance(90_000);
    await server.runSweepJobs();
    expect((await getRide()).status).toBe('no_driver');
    expect(await server.listDocuments('offers')).toMatchObject([{ response: 'expired' }]);
    await expectPartiesReleased();
  });

  it.each([
    ['the sweep', () => server.runSweepJobs()],
    ['cancelRide', () => rider.call('cancelRide', { rideId })],
    ['startRide', () => expectRefusal(driver.call('startRide', { rideId, otp }), 'invalid_ride_status')],
  ])('cancel a ride that has not started in 45 min, with no fee, through %s', async (_name, runAction) => {
    await server.advanceRide(rideId, driver, 'arrived');
    server.clock.advance(pickupTimeoutMs - 1);
    await server.runSweepJobs();
    expect((await getRide()).status).toBe('arrived');
    server.clock.advance(1);
    await runAction();
    expect(await getRide()).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'system',
      cancelReason: 'pickup_timeout',
      cancelFee: 0,
    });
    expect(await server.listDocuments('notifications', { messageKey: 'cancelledBySystem' })).toHaveLength(2);
    await expectPartiesReleased();
  });

  it('complete a ride that has not ended in 6 h, metered to its last ping', async () => {
    await server.advanceRide(rideId, driver, 'started');
    await server.mergeDocument('pings', 'ping', {
      ...PICKUP_POINT,
      rideId,
      accuracyM: 5,
      at: server.clock.now() + 600_000,
    });
    server.clock.advance(tripTimeoutMs - 1);
    await server.runSweepJobs();
    expect((await getRide()).status).toBe('started');
    expect((await server.getDocument('driverProfiles', driver.uid)).online).toBe(true);
    server.clock.advance(1);
    await server.runSweepJobs();
    expect(await getRide()).toMatchObject({ status: 'completed', actualDurationS: 600 });
    await expectPartiesReleased();
  });
});

describe('rateRide', () => {
  it('counts each ride once in ratingAvg, rounded to one decimal place', async () => {
    for (const rating of [5, 4, 4]) {
      await server.advanceRide(rideId, driver, 'completed');
      await driver.call('confirmCashPayment', { rideId });
      await rider.call('rateRide', { rideId, rating });
      await rider.call('rateRide', { rideId, rating });
      await expectRefusal(rider.call('rateRide', { rideId, rating: 1 }), 'already_rated');
      expect((await getRide()).rating).toBe(rating);
      rideId = await server.bookRide(rider);
    }
    expect(await server.getDocument('driverProfiles', driver.uid)).toMatchObject({
      ratingAvg: 4.3,
      ratingCount: 3,
    });
  });

  it('refuses an unfinished ride, the driver and a rating that is not 1 to 5', async () => {
    await expectRefusal(rider.call('rateRide', { rideId, rating: 5 }), 'invalid_ride_status');
    await server.advanceRide(rideId, driver, 'completed');
    await expectRefusal(driver.call('rateRide', { rideId, rating: 5 }), 'forbidden');
    for (const rating of [0, 6, 4.5]) {
      await expectRefusal(rider.call('rateRide', { rideId, rating }), 'invalid_input');
    }
  });
});
