import { createHash } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';

import { VEHICLE_TYPES, type Vehicle } from '@/domain/account/vehicle';
import { DEADLINE_GRACE_MS } from '@/domain/audit/findViolations';
import { sumAmounts } from '@/domain/money/rupees';
import type { Ride } from '@/domain/ride/ride';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import { auditData } from '@/functions/src/operations/audit/auditData';
import { DROP, getPointNearPickup } from '@/test/support/server';

import { createCity, DURATIONS, type City, type SimulationOptions } from './city';
import { answerOffer, reportIdlePositions } from './driver';
import { deliverRequest } from './network';
import { OPERATOR_UID } from './operator';
import { drawBooking, takeRides } from './rider';

const SWEEP_INTERVAL_MS = 45_000;
const SWEEPS_PER_AUDIT = 15;
const MAX_SWEEPS_PER_RIDE = 30;
const RIDERS_PER_DRIVER = 0.8;
const CLOCK_SKEW_MS = 10 * millisecondsInMinute;
/** The rates are not whole rupees, and minFare is low enough for a short trip to be metered and capped. */
const FARE_RULE = { baseFare: 1_050, perKm: 3_333, perMin: 75, minFare: 3_000, cancelFee: 350 };

async function createAccounts(city: City) {
  const { options, random, server } = city;
  let accountCount = 0;
  async function createAccount(uid: string, vehicle?: Vehicle) {
    accountCount += 1;
    await server.context.auth.createUser({ uid, phoneNumber: `+91${9_845_000_000 + accountCount}` });
    await deliverRequest(city, uid, 'createProfile', {
      name: 'Asha Rao',
      role: vehicle ? 'driver' : 'rider',
      vehicle,
    });
  }

  for (const vehicleType of VEHICLE_TYPES)
    await server.mergeDocument('fareRules', vehicleType, { ...FARE_RULE, vehicleType });
  await createAccount(OPERATOR_UID);
  await server.mergeDocument('users', OPERATOR_UID, { isOperator: true });
  for (let index = 0; index < options.driverCount; index += 1) {
    const uid = `driver-${index}`;
    const vehicleType = VEHICLE_TYPES[index % VEHICLE_TYPES.length]!;
    const clockSkewMs = random.drawFault('clockSkewed')
      ? random.drawItem([-CLOCK_SKEW_MS, CLOCK_SKEW_MS])
      : 0;
    await createAccount(uid, {
      vehicleType,
      regNumber: `KA01AB${index + 1}`,
      makeModel: 'Bajaj',
      licenceNo: 'KA012020',
    });
    await server.mergeDocument('driverProfiles', uid, { status: 'approved' });
    city.drivers.set(uid, { uid, point: city.drawPoint(), clockSkewMs, reconnectTime: 0 });
  }
  const riderCount = Math.ceil(options.driverCount * RIDERS_PER_DRIVER);
  const riderUids = Array.from({ length: riderCount }, (_, index) => `rider-${index}`);
  for (const uid of riderUids) await createAccount(uid);
  return riderUids;
}

async function recordViolations({ server, failures }: City, now: number) {
  const { violations } = await auditData(server.firestore, now);
  failures.push(...violations.map(({ invariant, message }) => `${invariant}: ${message}`));
}

async function runSweepInterval(city: City) {
  await reportIdlePositions(city);
  await city.scheduler.runFor(SWEEP_INTERVAL_MS);
  await city.server.runSweepJobs();
  const isSwept = ({ deadlineAt, cashDeadlineAt }: Ride) =>
    (deadlineAt ?? cashDeadlineAt ?? Infinity) <= city.scheduler.now();
  await city.refreshRides([...city.rides.values()].filter(isSwept).map(({ id }) => id));
}

/** A driver must be online and free. A rider must be able to book after paying what is due. */
async function recordBlockedAccounts(city: City, riderUids: string[]) {
  for (const { id, online, activeRideId, activeOfferId } of await city.server.listDocuments(
    'driverProfiles',
  )) {
    if (!online || activeRideId || activeOfferId) city.failures.push(`${id} cannot receive an offer`);
  }
  // No driver is in range of this pickup.
  const pickup = { ...getPointNearPickup(60_000), label: 'Airport' };
  for (const uid of riderUids) {
    for (const rideId of (await city.server.getDocument('users', uid)).unpaidRideIds) {
      const { amountDue } = await city.server.getDocument('rides', rideId);
      await city.server.mergeDocument('wallets', uid, { balance: amountDue! });
      await deliverRequest(city, uid, 'payRide', { rideId, paymentMethod: 'wallet' });
    }
    const booking = {
      ...drawBooking(city, `last-${uid}`),
      pickup,
      drop: DROP,
      paymentMethod: 'cash',
    } as const;
    const { error } = await deliverRequest(city, uid, 'bookRide', booking);
    if (error) city.failures.push(`${uid} cannot book: ${error.code}`);
  }
}

function countRides(rides: Ride[]) {
  const counts: Record<string, number> = {};
  for (const {
    status,
    cancelledBy,
    paidAt,
    paymentMethod,
    fareLineItems,
    cancelFee,
    refundedAmount,
  } of rides) {
    const keys = [
      cancelledBy ? `cancelled by ${cancelledBy}` : status,
      status === 'completed' && (paidAt ? `paid by ${paymentMethod}` : 'unpaid'),
      fareLineItems.some(({ kind }) => kind === 'cap_discount') && 'with capped fare',
      cancelFee > 0 && 'with cancellation fee',
      refundedAmount > 0 && 'with refund',
    ];
    for (const key of keys) if (key) counts[key] = (counts[key] ?? 0) + 1;
  }
  return Object.fromEntries(Object.entries(counts).sort());
}

/** Leaves out the one field that the server draws at random. */
function calculateDigest(rides: Ride[]) {
  const text = JSON.stringify(rides.map((ride) => Object.entries({ ...ride, paymentOrderId: null }).sort()));
  return createHash('sha256').update(text).digest('hex').slice(0, 12);
}

/** Runs a city until `rideCount` rides have ended. Two runs with the same options have the same `digest`. */
export async function simulateCity(options: SimulationOptions) {
  const city: City = createCity(options, (driver, offerId) =>
    city.scheduler.startProcess(answerOffer(city, driver, offerId)),
  );
  const { failures, scheduler, server, totals } = city;
  const riderUids = await createAccounts(city);
  await runSweepInterval(city);
  for (const uid of riderUids) scheduler.startProcess(takeRides(city, uid));

  const maxSweepCount = MAX_SWEEPS_PER_RIDE * Math.ceil(options.rideCount / riderUids.length);
  for (let sweepCount = 1; !scheduler.isIdle() && failures.length === 0; sweepCount += 1) {
    await runSweepInterval(city);
    if (sweepCount % SWEEPS_PER_AUDIT === 2) await recordViolations(city, scheduler.now());
    if (sweepCount > maxSweepCount) failures.push(`the rides did not end in ${maxSweepCount} sweeps`);
  }

  // Every deadline passes and every driver returns.
  const reconnectTime = Math.max(...[...city.drivers.values()].map((driver) => driver.reconnectTime));
  await scheduler.runFor(Math.max(DURATIONS.cashConfirmationTimeoutMs, reconnectTime - scheduler.now()));
  do await runSweepInterval(city);
  while (!scheduler.isIdle() && failures.length === 0);
  await recordViolations(city, scheduler.now() + DEADLINE_GRACE_MS);

  const rides = await server.listDocuments('rides');
  const bookedAmount = sumAmounts(await server.listDocuments('paymentOrders', { status: 'success' }));
  if (bookedAmount !== totals.capturedAmount)
    failures.push(`the gateway captured ${totals.capturedAmount} paise and the orders hold ${bookedAmount}`);
  const report = {
    ...options,
    ...totals,
    endedRideCount: rides.filter(({ status }) => !isActiveStatus(status)).length,
    rideCounts: countRides(rides),
    faultCounts: { ...city.faultCounts },
    digest: calculateDigest(rides),
  };
  await recordBlockedAccounts(city, riderUids);
  return { ...report, failures };
}
