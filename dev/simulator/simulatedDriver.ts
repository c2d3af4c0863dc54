import type { SignedInAccount } from '@/dev/seed/seedAccount';
import type { City } from '@/dev/simulator/city';
import { pickPointNear, planRoute, type RoutePoint } from '@/dev/simulator/route';
import { sendChatMessage } from '@/dev/simulator/sendChatMessage';
import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { shouldCollectCash } from '@/domain/money/ridePayment';
import type { Offer } from '@/domain/ride/offer';
import { IDLE_PING_INTERVAL_MS, RIDE_PING_INTERVAL_MS } from '@/domain/ride/ping';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import { queryPendingOffers } from '@/services/backend/queries/offerQueries';

const DEVICE_ID = 'simulator';
const MIN_PICKUP_DISTANCE_M = 300;
const MAX_PICKUP_DISTANCE_M = 900;
const MAX_IDLE_MOVE_M = 40;
const PICKUP_ROAD_FACTOR = 1.2;
// A route has four legs, so the pickup takes about 35 s and the trip about 70 s.
const PICKUP_STEPS_PER_LEG = 2;
const TRIP_STEPS_PER_LEG = 4;
const BOARDING_STEP_COUNT = 3;
const ACCEPT_DELAY_MS = 3_000;
const CASH_DELAY_MS = 8_000;

/** Serves human riders. Every action goes through the driver's own backend client, except reading the OTP. */
export class SimulatedDriver {
  private point: Point;
  private positionSentAt = 0;
  private offer: Offer | undefined;
  private activeRideId: string | null = null;
  private readonly unpaidRideIds = new Set<string>();

  constructor(
    private readonly city: City,
    private readonly account: SignedInAccount,
    center: Point,
  ) {
    this.point = pickPointNear(center, MIN_PICKUP_DISTANCE_M, MAX_PICKUP_DISTANCE_M);
  }

  async goOnline(): Promise<void> {
    await this.account.client.callOperation('setDriverOnline', {
      online: true,
      position: this.point,
      deviceId: DEVICE_ID,
    });
  }

  async serveRides(): Promise<void> {
    const { client, name, uid } = this.account;
    this.activeRideId = (await client.fetchDocument('users', uid))?.activeRideId ?? null;
    const unsubscribe = client.watchQuery(queryPendingOffers(uid), {
      next: ([offer]) => (this.offer = offer),
      error: (error) => this.city.options.log(`${name}: ${String(error)}`),
    });
    await this.city.repeatStep(name, () => this.runStep());
    unsubscribe();
  }

  private async runStep(): Promise<void> {
    if (this.activeRideId) return this.advanceRide(this.activeRideId);
    if (this.offer) return this.answerOffer(this.offer);
    await this.updateIdlePosition();
    await this.collectCash();
  }

  /** Jumps to a human's search that is out of reach, so that a pickup anywhere finds a driver. */
  private async updateIdlePosition(): Promise<void> {
    const search = this.city
      .listHumanRides()
      .find(({ status, offerExpiresAt }) => status === 'requested' && !offerExpiresAt);
    if (search && calculateDistanceM(this.point, getPickup(search)) > MAX_PICKUP_DISTANCE_M) {
      this.point = pickPointNear(getPickup(search), MIN_PICKUP_DISTANCE_M, MAX_PICKUP_DISTANCE_M);
    } else if (Date.now() - this.positionSentAt < IDLE_PING_INTERVAL_MS) {
      return;
    }
    // The sweep sets drivers offline after the computer has been asleep.
    if (!this.city.isDriverOnline(this.account.uid)) await this.goOnline();
    await this.account.client.updateDriverPosition(
      this.account.uid,
      pickPointNear(this.point, 0, MAX_IDLE_MOVE_M),
      DEVICE_ID,
    );
    this.positionSentAt = Date.now();
  }

  private async answerOffer({ id: offerId, rideId }: Offer): Promise<void> {
    const { client, name } = this.account;
    this.offer = undefined;
    const ride = await this.city.db.get('rides', rideId);
    if (!ride || this.city.isMeantForHumanDriver(ride)) {
      await client.callOperation('declineOffer', { offerId });
      return;
    }
    await this.city.sleep(ACCEPT_DELAY_MS);
    if ((await client.fetchDocument('offers', offerId))?.response !== 'pending') return;
    await client.callOperation('acceptOffer', { offerId });
    this.activeRideId = rideId;
    this.city.options.log(`${name} accepted ${ride.riderFirstName}'s ride to ${ride.dropLabel}`);
    await sendChatMessage(this.account, rideId, 'I am on my way.');
  }

  private async advanceRide(rideId: string): Promise<void> {
    const { client } = this.account;
    const ride = await client.fetchDocument('rides', rideId);
    if (!ride || ride.endedAt) {
      if (ride?.status === 'completed') this.unpaidRideIds.add(rideId);
      this.activeRideId = null;
      return;
    }
    const pickup = getPickup(ride);
    if (ride.status === 'accepted') {
      const lengthM = calculateDistanceM(this.point, pickup) * PICKUP_ROAD_FACTOR;
      if (await this.followRoute(ride, planRoute(this.point, pickup, lengthM, PICKUP_STEPS_PER_LEG))) {
        await client.callOperation('markArrived', { rideId });
      }
    } else if (ride.status === 'arrived') {
      if (
        await this.followRoute(
          ride,
          Array.from({ length: BOARDING_STEP_COUNT }, () => ({ ...pickup, heading: 0 })),
        )
      ) {
        const otp = (await this.city.db.get('rideOtps', rideId))?.otp ?? '';
        await client.callOperation('startRide', { rideId, otp });
      }
    } else if (
      await this.followRoute(ride, planRoute(pickup, getDrop(ride), ride.estDistanceM, TRIP_STEPS_PER_LEG))
    ) {
      await client.callOperation('endRide', { rideId });
    }
  }

  /** Sends one ping for each point. Returns false if the ride's status changed on the way. */
  private async followRoute({ id: rideId, riderId, status }: Ride, route: RoutePoint[]): Promise<boolean> {
    const { client, uid } = this.account;
    for (const point of route) {
      await client.createPings([{ ...point, rideId, riderId, driverId: uid, accuracyM: 5, at: Date.now() }]);
      await this.city.sleep(RIDE_PING_INTERVAL_MS);
      if ((await client.fetchDocument('rides', rideId))?.status !== status) return false;
    }
    return true;
  }

  /** Keeps checking an unpaid ride, since the rider can switch to cash. */
  private async collectCash(): Promise<void> {
    const { client } = this.account;
    for (const rideId of [...this.unpaidRideIds]) {
      // Removed first, so that a ride that the driver can no longer read is dropped.
      this.unpaidRideIds.delete(rideId);
      const ride = await client.fetchDocument('rides', rideId);
      if (ride && shouldCollectCash(ride)) {
        await this.city.sleep(CASH_DELAY_MS);
        await client.callOperation('confirmCashPayment', { rideId });
      } else if (ride && ride.paymentStatus !== 'paid') {
        this.unpaidRideIds.add(rideId);
      }
    }
  }
}
