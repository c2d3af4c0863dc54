import { randomUUID } from 'node:crypto';

import { movePoint } from '@/dev/simulator/route';
import type { PaymentMethod } from '@/domain/money/types';
import { getOfferId } from '@/domain/ride/offer';
import { createWrongCode } from '@/test/support/createWrongCode';
import type { FunctionsProcess } from '@/test/support/functionsProcess';
import { getOrder, startTopUp, topUpWallet } from '@/test/support/money';
import { PICKUP_POINT, type TestServer, type TestUser } from '@/test/support/server';

/** Enough for one ride of ₹90 and a fee, and not for two rides. */
const WALLET_BALANCE = 10_000;
const AREA_SPACING_DEGREES = 0.1;
const AREAS_PER_ROW = 50;
const reason = 'Checked by phone';

let areaCount = 0;

/** Creates a rider and a driver out of range of all others, so that many races can share one project. */
export async function createRaceFixture(server: TestServer, functions: FunctionsProcess, operator: TestUser) {
  const areaIndex = areaCount++;
  const position = {
    lat: PICKUP_POINT.lat + Math.floor(areaIndex / AREAS_PER_ROW) * AREA_SPACING_DEGREES,
    lng: PICKUP_POINT.lng + (areaIndex % AREAS_PER_ROW) * AREA_SPACING_DEGREES,
  };
  const trip = {
    pickup: { ...position, label: 'Pickup' },
    drop: { ...movePoint(position, 4000, 0), label: 'Drop' },
    vehicleType: 'auto',
    paymentMethod: 'cash',
    quotedFare: 100_000,
  } as const;
  const [rider, driver] = await Promise.all([server.createRider(), server.createDriver({ position })]);
  const [rideId, earlierRideId, txnId] = [randomUUID(), randomUUID(), randomUUID()];
  const offerId = getOfferId(rideId, 1);
  const state = { otp: '', order: { orderId: '', amount: 0 } };
  const { callOperation: call, sendCallback } = functions;

  const commands = {
    book: () => call(rider, 'bookRide', { ...trip, rideId }),
    bookAnother: () => call(rider, 'bookRide', { ...trip, rideId: randomUUID() }),
    bookAsDriver: () => call(driver, 'bookRide', { ...trip, rideId: randomUUID() }),
    advanceSearch: () => call(rider, 'advanceSearch', { rideId }),
    accept: () => call(driver, 'acceptOffer', { offerId }),
    decline: () => call(driver, 'declineOffer', { offerId }),
    goOffline: () => call(driver, 'setDriverOnline', { online: false }),
    suspendDriver: () =>
      call(operator, 'setDriverStatus', { driverId: driver.uid, status: 'suspended', reason }),
    arrive: () => call(driver, 'markArrived', { rideId }),
    start: () => call(driver, 'startRide', { rideId, otp: state.otp }),
    startWithWrongOtp: () => call(driver, 'startRide', { rideId, otp: createWrongCode(state.otp) }),
    cancelFree: () => call(rider, 'cancelRide', { rideId }),
    cancelWithFee: () => call(rider, 'cancelRide', { rideId, acceptedCancelFee: 1_000 }),
    cancelAsDriver: () => call(driver, 'cancelRide', { rideId }),
    forceCancel: () => call(operator, 'forceEndRide', { rideId, status: 'cancelled', reason }),
    forceComplete: () => call(operator, 'forceEndRide', { rideId, status: 'completed', reason }),
    end: () => call(driver, 'endRide', { rideId }),
    payByWallet: () => call(rider, 'payRide', { rideId, paymentMethod: 'wallet' }),
    payByUpi: () => call(rider, 'payRide', { rideId, paymentMethod: 'upi' }),
    payByCash: () => call(rider, 'payRide', { rideId, paymentMethod: 'cash' }),
    payEarlierRide: () => call(rider, 'payRide', { rideId: earlierRideId, paymentMethod: 'wallet' }),
    confirmCash: () => call(driver, 'confirmCashPayment', { rideId }),
    disputeCash: () => call(driver, 'disputeCashPayment', { rideId }),
    succeedOrder: () => sendCallback(state.order, 'success'),
    failOrder: () => sendCallback(state.order, 'failure'),
    topUp: () => call(rider, 'createTopUp', { txnId, amount: 5_000 }),
    rateHigh: () => call(rider, 'rateRide', { rideId, rating: 5 }),
    rateLow: () => call(rider, 'rateRide', { rideId, rating: 1 }),
    waiveFee: () => call(operator, 'waiveCancelFee', { rideId: earlierRideId, reason }),
    chargeDispute: () =>
      call(operator, 'resolveDispute', { rideId, outcome: 'disputeChargedToWallet', reason }),
    coverDispute: () =>
      call(operator, 'resolveDispute', { rideId, outcome: 'disputePaidByOperator', reason }),
    refund: () => call(operator, 'refundRide', { requestId: randomUUID(), rideId, amount: 6_000, reason }),
    payOut: () =>
      call(operator, 'recordPayout', {
        requestId: randomUUID(),
        driverId: driver.uid,
        amount: 6_000,
        reference: randomUUID(),
      }),
  };

  async function createRide(
    status: 'requested' | 'accepted' | 'arrived' | 'started' | 'completed',
    paymentMethod: PaymentMethod = 'cash',
    id = rideId,
  ) {
    await rider.call('bookRide', { ...trip, rideId: id, paymentMethod });
    if (status !== 'requested') await server.advanceRide(id, driver, status);
    state.otp = (await server.getDocument('rideOtps', id)).otp;
  }

  return {
    rider,
    driver,
    commands,
    createRide,
    fundWallet: () => topUpWallet(server, rider, WALLET_BALANCE),
    createEarlierRide: () => createRide('completed', 'cash', earlierRideId),
    openTopUp: async () => void (state.order = await startTopUp(rider, WALLET_BALANCE)),
    openUpiOrder: async () => void (state.order = getOrder((await commands.payByUpi()).result)),
    async createCancelFee() {
      await createRide('arrived', 'cash', earlierRideId);
      await rider.call('cancelRide', { rideId: earlierRideId, acceptedCancelFee: 1_000 });
    },
  };
}

export type RaceFixture = Awaited<ReturnType<typeof createRaceFixture>>;
export type CommandName = keyof RaceFixture['commands'];

interface RaceScenario {
  setUp(fixture: RaceFixture): Promise<unknown>;
  /** The commands that change this state, or the state that one of the others leaves. */
  commandNames: CommandName[];
}

export const RACE_SCENARIOS: Record<string, RaceScenario> = {
  'a fee due': {
    setUp: (fixture) => fixture.createCancelFee(),
    commandNames: [
      'book',
      'bookAnother',
      'waiveFee',
      'bookAsDriver',
      'goOffline',
      'suspendDriver',
      'cancelFree',
    ],
  },
  'a pending offer': {
    setUp: (fixture) => fixture.createRide('requested'),
    commandNames: [
      'accept',
      'cancelFree',
      'decline',
      'bookAsDriver',
      'goOffline',
      'suspendDriver',
      'forceCancel',
      'advanceSearch',
    ],
  },
  'an accepted ride': {
    setUp: (fixture) => fixture.createRide('accepted'),
    commandNames: [
      'arrive',
      'cancelFree',
      'cancelWithFee',
      'cancelAsDriver',
      'forceCancel',
      'start',
      'bookAnother',
    ],
  },
  'an arrived driver': {
    setUp: (fixture) => fixture.createRide('arrived'),
    commandNames: [
      'start',
      'cancelWithFee',
      'cancelAsDriver',
      'startWithWrongOtp',
      'forceCancel',
      'forceComplete',
      'end',
    ],
  },
  'a started wallet ride': {
    async setUp(fixture) {
      await fixture.fundWallet();
      await fixture.createCancelFee();
      await fixture.createRide('started', 'wallet');
    },
    commandNames: ['end', 'waiveFee', 'forceComplete', 'payByWallet', 'bookAnother'],
  },
  'cash due and an open UPI order': {
    async setUp(fixture) {
      await fixture.fundWallet();
      await fixture.createRide('completed');
      await fixture.openUpiOrder();
      await fixture.commands.payByCash();
    },
    commandNames: [
      'succeedOrder',
      'confirmCash',
      'payByWallet',
      'payByUpi',
      'payByCash',
      'disputeCash',
      'failOrder',
      'bookAnother',
    ],
  },
  'an unpaid UPI ride with a fee': {
    async setUp(fixture) {
      await fixture.fundWallet();
      await fixture.createCancelFee();
      await fixture.createRide('completed', 'upi');
    },
    commandNames: ['payByUpi', 'waiveFee', 'payByWallet', 'payByCash', 'confirmCash'],
  },
  'a disputed ride': {
    async setUp(fixture) {
      await fixture.fundWallet();
      await fixture.createRide('completed');
      await fixture.commands.disputeCash();
    },
    commandNames: ['chargeDispute', 'payByWallet', 'coverDispute', 'confirmCash', 'payByUpi'],
  },
  'a paid ride': {
    async setUp(fixture) {
      await fixture.fundWallet();
      await fixture.createRide('completed', 'wallet');
    },
    commandNames: ['rateHigh', 'rateLow', 'refund', 'payOut'],
  },
  'two unpaid rides and an open top-up': {
    async setUp(fixture) {
      await fixture.fundWallet();
      await fixture.createEarlierRide();
      await fixture.createRide('completed');
      await fixture.openTopUp();
    },
    commandNames: ['payByWallet', 'payEarlierRide', 'succeedOrder', 'failOrder', 'topUp', 'refund'],
  },
};
