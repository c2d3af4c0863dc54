import { randomUUID } from 'node:crypto';

import type { OperationInput } from '@/domain/api/operations';

import type { TestUser } from './accountFixtures';
import type { DocumentAccess } from './documents';
import { DROP, PICKUP } from './places';

type DriverRideStatus = 'accepted' | 'arrived' | 'started' | 'completed';

export function createRideFixtures({ getDocument, listDocuments, mergeDocument }: DocumentAccess) {
  /** Books at the quoted fare, by default a cash auto ride from PICKUP to DROP. Returns the ride's id. */
  async function bookRide(rider: TestUser, overrides: Partial<OperationInput<'bookRide'>> = {}) {
    const input = {
      rideId: randomUUID() as string,
      pickup: PICKUP,
      drop: DROP,
      vehicleType: 'auto',
      paymentMethod: 'cash',
      ...overrides,
    } as const;
    const { options } = await rider.call('estimateFares', { pickup: input.pickup, drop: input.drop });
    const { fare } = options.find(({ vehicleType }) => vehicleType === input.vehicleType)!;
    await rider.call('bookRide', { quotedFare: fare, ...input });
    return input.rideId;
  }

  async function getPendingOffer(driver: TestUser) {
    const [offer] = await listDocuments('offers', { driverId: driver.uid, response: 'pending' });
    if (!offer) throw new Error(`driver ${driver.uid} has no pending offer`);
    return offer;
  }

  /** Moves the ride's times back by estDurationS, so that the trip has a duration without a change of clock. */
  async function endRideAtDrop(rideId: string, driver: TestUser) {
    const ride = await getDocument('rides', rideId);
    const timeFields = ['requestedAt', 'acceptedAt', 'arrivedAt', 'startedAt'] as const;
    await mergeDocument(
      'rides',
      rideId,
      Object.fromEntries(timeFields.map((field) => [field, ride[field]! - ride.estDurationS * 1000])),
    );
    await driver.call('endRide', { rideId, position: { lat: ride.dropLat, lng: ride.dropLng } });
  }

  /** Runs the driver's commands from the ride's current status up to `targetStatus`. Returns the ride. */
  async function advanceRide(rideId: string, driver: TestUser, targetStatus: DriverRideStatus) {
    const commands = {
      requested: async () => driver.call('acceptOffer', { offerId: (await getPendingOffer(driver)).id }),
      accepted: () => driver.call('markArrived', { rideId }),
      arrived: async () =>
        driver.call('startRide', { rideId, otp: (await getDocument('rideOtps', rideId)).otp }),
      started: () => endRideAtDrop(rideId, driver),
    };
    let ride = await getDocument('rides', rideId);
    for (const [status, runCommand] of Object.entries(commands)) {
      if (ride.status !== status || ride.status === targetStatus) continue;
      await runCommand();
      ride = await getDocument('rides', rideId);
    }
    if (ride.status !== targetStatus)
      throw new Error(`expected status ${targetStatus}, found ${ride.status}`);
    return ride;
  }

  return { bookRide, getPendingOffer, advanceRide };
}
