import { randomInt, randomUUID } from 'node:crypto';

import { completeCheckout, type SignedInAccount } from '@/dev/seed/seedAccount';
import type { City } from '@/dev/simulator/city';
import { pickPointNear } from '@/dev/simulator/route';
import { sendChatMessage } from '@/dev/simulator/sendChatMessage';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { Place, Point } from '@/domain/geo/point';
import { shouldCollectCash } from '@/domain/money/ridePayment';
import { getDriverPoint } from '@/domain/ride/matching';
import { MAX_RATING, type Ride } from '@/domain/ride/ride';

const BOOKING_DELAY_MS = 5_000;
const NEXT_RIDE_DELAY_MS = 20_000;

/** Books rides for human drivers, one at a time, and alternates between cash and UPI. */
export class SimulatedRider {
  constructor(
    private readonly city: City,
    private readonly account: SignedInAccount,
  ) {}

  takeRides(): Promise<void> {
    const { city } = this;
    return city.repeatStep(this.account.name, async () => {
      const driverId = city.listIdleHumanDrivers().find(({ id }) => !city.reservedDriverIds.has(id))?.id;
      if (!driverId) return;
      city.reservedDriverIds.add(driverId);
      const ride = await this.rideWithDriver(driverId).finally(() => city.reservedDriverIds.delete(driverId));
      // The other simulated rider serves the driver while this one waits for the cash to be confirmed.
      if (ride)
        await this.payByUpi(await this.waitForRide(ride.id, (current) => !shouldCollectCash(current)));
    });
  }

  /** Returns the ride if it was completed. */
  private async rideWithDriver(driverId: string): Promise<Ride | null> {
    await this.city.sleep(BOOKING_DELAY_MS);
    const driver = this.city.listIdleHumanDrivers().find(({ id }) => id === driverId);
    const driverPoint = driver && getDriverPoint(driver);
    if (!driverPoint || this.isHumanSearching()) return null;
    const ride = await this.takeRide(await this.bookRide(driver, driverPoint), driverId);
    await this.city.sleep(NEXT_RIDE_DELAY_MS);
    return ride;
  }

  private isHumanSearching(): boolean {
    return this.city.listHumanRides().some(({ status }) => status === 'requested');
  }

  private async describePoint(point: Point): Promise<Place> {
    return { ...point, label: (await this.account.client.callOperation('reverseGeocodePoint', point)).label };
  }

  private async bookRide({ vehicleType }: DriverProfile, driverPoint: Point): Promise<string> {
    const { client } = this.account;
    const pickup = await this.describePoint(pickPointNear(driverPoint, 250, 500));
    const drop = await this.describePoint(pickPointNear(pickup, 1_000, 2_000));
    const { options } = await client.callOperation('estimateFares', { pickup, drop });
    const rideId = randomUUID();
    await client.callOperation('bookRide', {
      rideId,
      pickup,
      drop,
      vehicleType,
      paymentMethod: this.city.completedRideCount % 2 === 0 ? 'cash' : 'upi',
      quotedFare: options.find((option) => option.vehicleType === vehicleType)?.fare ?? 0,
    });
    return rideId;
  }

  private async takeRide(rideId: string, driverId: string): Promise<Ride | null> {
    const { client } = this.account;
    const answeredRide = await this.waitForRide(
      rideId,
      ({ status, offeredDriverIds, offerExpiresAt }) =>
        status !== 'requested' ||
        this.isHumanSearching() ||
        (offeredDriverIds.includes(driverId) && !offerExpiresAt),
    );
    if (!answeredRide.driverId) {
      await client.callOperation('cancelRide', { rideId, reason: 'plans_changed' });
      return null;
    }
    await this.shareOtp(rideId, answeredRide.driverId);

    const endedRide = await this.waitForRide(rideId, ({ endedAt }) => endedAt !== null);
    if (endedRide.status !== 'completed') return null;
    this.city.completedRideCount += 1;
    await client.callOperation('rateRide', { rideId, rating: MAX_RATING - randomInt(2) });
    await this.payByUpi(endedRide);
    return endedRide;
  }

  /** Also pays a cash ride that the driver has reported as not paid. */
  private async payByUpi(ride: Ride): Promise<void> {
    if (ride.paymentStatus === 'paid' || shouldCollectCash(ride)) return;
    await completeCheckout(
      await this.account.client.callOperation('payRide', { rideId: ride.id, paymentMethod: 'upi' }),
    );
  }

  private async shareOtp(rideId: string, driverId: string): Promise<void> {
    const { client, name } = this.account;
    const { smsGateway } = this.city.options;
    const otp = (await client.fetchDocument('rideOtps', rideId))?.otp;
    await sendChatMessage(this.account, rideId, `My OTP is ${otp}`);
    // The terminal and the dev panel show every SMS.
    const text = `${name} says: my OTP is ${otp}`;
    const driver = await this.city.db.get('users', driverId);
    if (driver) await smsGateway.sendMessage({ phone: driver.phone, template: 'simulatedOtp', text });
  }

  private async waitForRide(rideId: string, isReady: (ride: Ride) => boolean): Promise<Ride> {
    for (;;) {
      const ride = await this.account.client.fetchDocument('rides', rideId);
      if (ride && isReady(ride)) return ride;
      await this.city.sleep();
    }
  }
}
