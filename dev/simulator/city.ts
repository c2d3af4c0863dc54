import { setTimeout as sleep } from 'node:timers/promises';

import type { Firestore, Query } from 'firebase-admin/firestore';

import { decodeSnapshot } from '@/domain/data/timestamps';
import { DEFAULT_DURATIONS } from '@/domain/durations';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import { calculateDistanceM } from '@/domain/geo/point';
import { canReceiveOffer, getDriverPoint, SEARCH_RADIUS_M } from '@/domain/ride/matching';
import { getPickup, type Ride } from '@/domain/ride/ride';
import { Database } from '@/functions/src/db/database';
import type { SmsGateway } from '@/functions/src/gateways/types';

const TICK_INTERVAL_MS = 500;
const ERROR_DELAY_MS = 5_000;

export interface SimulatorOptions {
  smsGateway: SmsGateway;
  log: (line: string) => void;
  /** Divides every delay. */
  speedFactor?: number;
  signal?: AbortSignal;
}

/** What simulated users share: the clock, and a view through admin access of what the human users are doing. */
export class City {
  readonly db: Database;
  /** Human drivers for whom a simulated rider is booking. */
  readonly reservedDriverIds = new Set<string>();
  /** Rides that simulated riders have completed. */
  completedRideCount = 0;
  private activeRides: Ride[] = [];
  private onlineDrivers: DriverProfile[] = [];

  constructor(
    firestore: Firestore,
    private readonly simulatedUserIds: string[],
    readonly options: SimulatorOptions,
  ) {
    this.db = new Database(firestore);
    this.watchQuery<Ride>(firestore.collection('rides').where('endedAt', '==', null), (rides) => {
      this.activeRides = rides;
    });
    this.watchQuery<DriverProfile>(
      firestore.collection('driverProfiles').where('online', '==', true),
      (drivers) => {
        this.onlineDrivers = drivers;
      },
    );
  }

  isDriverOnline(driverId: string): boolean {
    return this.onlineDrivers.some(({ id }) => id === driverId);
  }

  listHumanRides(): Ride[] {
    return this.activeRides.filter(({ riderId }) => !this.simulatedUserIds.includes(riderId));
  }

  /** Includes a driver who holds an offer. */
  listIdleHumanDrivers(): DriverProfile[] {
    return this.onlineDrivers.filter(
      (driver) =>
        !this.simulatedUserIds.includes(driver.id) &&
        canReceiveOffer({ ...driver, activeOfferId: null }, Date.now(), DEFAULT_DURATIONS),
    );
  }

  /** True for a simulated rider's ride, and for a ride that a human driver can still be offered. */
  isMeantForHumanDriver(ride: Ride): boolean {
    if (this.simulatedUserIds.includes(ride.riderId)) return true;
    return this.listIdleHumanDrivers().some((driver) => {
      const point = getDriverPoint(driver);
      return (
        driver.vehicleType === ride.vehicleType &&
        ![ride.riderId, ...ride.offeredDriverIds, ...ride.excludedDriverIds].includes(driver.id) &&
        point !== null &&
        calculateDistanceM(point, getPickup(ride)) <= SEARCH_RADIUS_M
      );
    });
  }

  sleep(durationMs = TICK_INTERVAL_MS): Promise<void> {
    const { speedFactor = 1, signal } = this.options;
    return sleep(durationMs / speedFactor, undefined, { signal });
  }

  /** Runs `step` repeatedly until `signal` aborts. A step that fails is logged and run again. */
  async repeatStep(name: string, step: () => Promise<void>): Promise<void> {
    const { log, signal } = this.options;
    let delayMs = 0;
    while (!signal?.aborted) {
      try {
        await this.sleep(delayMs);
        await step();
        delayMs = TICK_INTERVAL_MS;
      } catch (error) {
        if (!signal?.aborted) log(`${name}: ${String(error)}`);
        delayMs = ERROR_DELAY_MS;
      }
    }
  }

  private watchQuery<Document>(query: Query, onChange: (documents: Document[]) => void): void {
    const unsubscribe = query.onSnapshot(({ docs }) => onChange(docs.map(decodeSnapshot<Document>)));
    this.options.signal?.addEventListener('abort', unsubscribe);
  }
}
