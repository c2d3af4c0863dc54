import { DEFAULT_DURATIONS } from '@/domain/durations';
import type { Point } from '@/domain/geo/point';
import { getPendingOfferId } from '@/domain/ride/offer';
import type { Ride } from '@/domain/ride/ride';
import { canTransition } from '@/domain/ride/stateMachine';
import { runTask } from '@/functions/src/operations/backgroundJobs';
import { createTestServer, getPointNearPickup, type TestServer } from '@/test/support/server';

import { createFaultCounts, createFaultSource } from './faults';
import { createFaultyGateways } from './faultyGateways';
import { createScheduler } from './scheduler';

export const DURATIONS = {
  ...DEFAULT_DURATIONS,
  searchTimeoutMs: 45_000,
  searchRetryIntervalMs: 9_000,
  freeCancelPeriodMs: 15_000,
  pickupTimeoutMs: 120_000,
  tripTimeoutMs: 180_000,
  staleDriverTimeoutMs: 300_000,
  paymentOrderTimeoutMs: 60_000,
  cashConfirmationTimeoutMs: 180_000,
};

const START_TIME = Date.UTC(2027, 0, 4, 3);
const AREA_PER_DRIVER_M2 = 500_000;

export interface SimulationOptions {
  seed: number;
  driverCount: number;
  rideCount: number;
}

export interface Driver {
  uid: string;
  point: Point;
  /** The simulated app does not correct it, so the server receives the wrong times. */
  clockSkewMs: number;
  /** The phone sends nothing before this time. */
  reconnectTime: number;
}

export function createCity(options: SimulationOptions, onOffer: (driver: Driver, offerId: string) => void) {
  const faultCounts = createFaultCounts();
  const random = createFaultSource(options.seed, faultCounts);
  const scheduler = createScheduler(START_TIME);
  const radiusM = Math.sqrt((options.driverCount * AREA_PER_DRIVER_M2) / Math.PI);
  const drivers = new Map<string, Driver>();
  /** What the apps' listeners have received. */
  const rides = new Map<string, Ride>();
  const failures: string[] = [];

  const server: TestServer = createTestServer({
    clock: scheduler,
    durations: DURATIONS,
    ...createFaultyGateways(options.seed, faultCounts, scheduler, async (task) => {
      await runTask(server.context, task);
      if (task.name === 'advanceMatching') await refreshRides([task.rideId]);
    }),
  });

  /** Runs after each command, so it sees every transition. */
  async function refreshRides(rideIds: string[]) {
    for (const [id, ride] of await server.context.db.getMany('rides', rideIds)) {
      const previous = rides.get(id);
      rides.set(id, ride);
      if (previous && previous.status !== ride.status && !canTransition(previous.status, ride.status))
        failures.push(`ride ${id} went from ${previous.status} to ${ride.status}`);
      if (previous?.paidAt && (previous.paidAt !== ride.paidAt || previous.amountDue !== ride.amountDue))
        failures.push(`the payment of ride ${id} changed after paidAt`);
      const offerId = getPendingOfferId(ride);
      if (offerId && offerId !== (previous && getPendingOfferId(previous)))
        onOffer(drivers.get(ride.offeredDriverIds.at(-1)!)!, offerId);
    }
  }

  return {
    options,
    server,
    scheduler,
    random,
    faultCounts,
    drivers,
    rides,
    failures,
    refreshRides,
    checkedOutOrderIds: new Set<string>(),
    totals: { bookingCount: 0, requestCount: 0, capturedAmount: 0 },
    drawPoint: () =>
      getPointNearPickup(radiusM * Math.sqrt(random.drawUniform()), random.drawUniform(0, 360)),
  };
}

export type City = ReturnType<typeof createCity>;
