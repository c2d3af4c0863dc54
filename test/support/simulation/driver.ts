import { planRoute } from '@/dev/simulator/route';
import { encodeFields } from '@/domain/data/timestamps';
import { getGeoCell } from '@/domain/geo/geoCell';
import { getCollectionStatus } from '@/domain/money/ridePayment';
import { getOfferRideId } from '@/domain/ride/offer';
import { getPingId, MAX_PING_CLOCK_SKEW_MS } from '@/domain/ride/ping';
import { getDrop, getPickup, MAX_OTP_FAILURE_COUNT, type Ride } from '@/domain/ride/ride';
import { createWrongCode } from '@/test/support/createWrongCode';

import { DURATIONS, type City, type Driver } from './city';
import { sendRequest } from './network';
import type { Process } from './scheduler';

function drawDisconnect({ random, scheduler }: City, driver: Driver) {
  const isDisconnected = random.drawFault('driverDisconnected');
  if (isDisconnected) driver.reconnectTime = scheduler.now() + random.drawInteger(200_000, 800_000);
  return isDisconnected;
}

/** Returns the stored pings. The rules refuse those of a clock that is too far ahead, so this does too. */
async function writePings({ server, scheduler, random }: City, driver: Driver, ride: Ride) {
  // Some detours are long enough to reach the fare cap.
  const route = planRoute(
    getPickup(ride),
    getDrop(ride),
    ride.estDistanceM * random.drawUniform(0.8, 2.4),
    2,
  );
  const intervalMs = (scheduler.now() - ride.startedAt!) / (route.length - 1);
  const batch = server.firestore.batch();
  const references = route.flatMap((point, index) => {
    const at = Math.floor(ride.startedAt! + index * intervalMs) + driver.clockSkewMs;
    if (at > scheduler.now() + MAX_PING_CLOCK_SKEW_MS) return [];
    const ping = { ...point, rideId: ride.id, driverId: driver.uid, riderId: ride.riderId, accuracyM: 8, at };
    const reference = server.firestore.doc(`pings/${getPingId(ping)}`);
    batch.set(reference, encodeFields(ping));
    return [reference];
  });
  await batch.commit();
  return references;
}

/** Returns whether the ride started. */
async function* pickUpRider(city: City, driver: Driver, rideId: string): Process<boolean> {
  const { random, server } = city;
  yield random.drawInteger(5_000, 30_000);
  if (drawDisconnect(city, driver)) return false;
  if (!random.drawBoolean(0.03)) {
    if ((yield* sendRequest(city, driver.uid, 'markArrived', { rideId })).error) return false;
    yield random.drawInteger(2_000, 12_000);
    const { otp } = await server.getDocument('rideOtps', rideId);
    const wrongCount = random.drawBoolean(0.08) ? random.drawInteger(1, MAX_OTP_FAILURE_COUNT + 1) : 0;
    for (let index = 0; index < wrongCount; index += 1)
      yield* sendRequest(city, driver.uid, 'startRide', { rideId, otp: createWrongCode(otp) });
    if (!(yield* sendRequest(city, driver.uid, 'startRide', { rideId, otp })).error) return true;
  }
  yield* sendRequest(city, driver.uid, 'cancelRide', { rideId });
  return false;
}

async function* collectCash(city: City, driver: Driver, rideId: string): Process {
  const deadline = city.scheduler.now() + DURATIONS.cashConfirmationTimeoutMs;
  do {
    yield city.random.drawInteger(2_000, 10_000);
    const status = getCollectionStatus(city.rides.get(rideId)!);
    if (status === 'awaiting_cash' && !drawDisconnect(city, driver)) {
      const operation = city.random.drawBoolean(0.08) ? 'disputeCashPayment' : 'confirmCashPayment';
      yield* sendRequest(city, driver.uid, operation, { rideId });
    }
    if (status !== 'awaiting_online') return;
  } while (city.scheduler.now() < deadline);
}

export async function* answerOffer(city: City, driver: Driver, offerId: string): Process {
  const { random, scheduler, server } = city;
  const rideId = getOfferRideId(offerId);
  if (scheduler.now() < driver.reconnectTime || random.drawBoolean(0.05)) return;
  yield random.drawInteger(500, 8_000);
  const operation = random.drawBoolean(0.08) ? 'declineOffer' : 'acceptOffer';
  if ((yield* sendRequest(city, driver.uid, operation, { offerId })).error || operation === 'declineOffer')
    return;
  if (!(yield* pickUpRider(city, driver, rideId))) return;

  yield random.drawInteger(90_000, 150_000);
  const ride = city.rides.get(rideId)!;
  const pingReferences = await writePings(city, driver, ride);
  driver.point = { lat: ride.dropLat, lng: ride.dropLng };
  if (drawDisconnect(city, driver)) return;
  const endedAt = scheduler.now() + driver.clockSkewMs;
  const { error } = yield* sendRequest(city, driver.uid, 'endRide', {
    rideId,
    endedAt,
    position: driver.point,
  });
  if (error) city.failures.push(`endRide was refused for ride ${rideId}: ${error.code}`);

  // The emulator scans a whole collection for each query, so old pings would slow every later endRide.
  const batch = server.firestore.batch();
  for (const reference of pingReferences) batch.delete(reference);
  await batch.commit();
  yield* collectCash(city, driver, rideId);
}

/** Writes the idle positions in one batch, and brings back online each driver whom the sweep set offline. */
export async function reportIdlePositions(city: City) {
  const { scheduler, server } = city;
  const batch = server.firestore.batch();
  for (const { id, online, activeRideId } of await server.listDocuments('driverProfiles')) {
    const { point, reconnectTime } = city.drivers.get(id)!;
    if (activeRideId || scheduler.now() < reconnectTime) continue;
    const fields = {
      lastLat: point.lat,
      lastLng: point.lng,
      geoCell: getGeoCell(point),
      lastSeenAt: scheduler.now(),
    };
    if (online) batch.update(server.firestore.doc(`driverProfiles/${id}`), encodeFields(fields));
    else scheduler.startProcess(sendRequest(city, id, 'setDriverOnline', { online: true, position: point }));
  }
  await batch.commit();
}
