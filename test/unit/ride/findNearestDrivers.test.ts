import fc from 'fast-check';

import { movePoint } from '@/dev/simulator/route';
import { VEHICLE_TYPES } from '@/domain/account/vehicle';
import type { QuerySpec } from '@/domain/data/query';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import { DEFAULT_DURATIONS } from '@/domain/durations';
import { getGeoCell } from '@/domain/geo/geoCell';
import { calculateDistanceM, type Point } from '@/domain/geo/point';
import type { Database } from '@/functions/src/db/database';
import {
  findNearestDrivers,
  type DriverSearch,
} from '@/functions/src/operations/matching/findNearestDrivers';

const NOW = Date.UTC(2026, 0, 5);
const CITY_CENTER = { lat: 12.9716, lng: 77.5946 };
/** About 25 km. */
const CITY_WIDTH_DEGREES = 0.225;

function createDriver(index: number, point: Point, fields: Partial<DriverProfile>) {
  return {
    id: `driver${index}`,
    online: true,
    status: 'approved',
    activeRideId: null,
    activeOfferId: null,
    lastLat: point.lat,
    lastLng: point.lng,
    geoCell: getGeoCell(point),
    lastSeenAt: NOW,
    ...fields,
  } as DriverProfile;
}

/** Runs `search` over `drivers` in memory, and counts reads as Firestore bills them: one more for each query. */
async function runSearch(drivers: DriverProfile[], search: DriverSearch, sparseAreaKeys = new Set<string>()) {
  let queryCount = 0;
  let readCount = 0;
  const queryWithVersions = async ({ where = [] }: QuerySpec<'driverProfiles'>) => {
    const matches = drivers.filter((driver) =>
      where.every(([field, operator, value]) => {
        if (operator === '==') return driver[field] === value;
        return operator === '>=' ? driver[field]! >= value! : driver[field]! <= value!;
      }),
    );
    queryCount += 1;
    readCount += matches.length + 1;
    return matches.map((document) => ({ document }));
  };
  const db = { queryWithVersions } as unknown as Database;
  const candidates = await findNearestDrivers(
    { db, clock: { now: () => NOW }, durations: DEFAULT_DURATIONS, sparseAreaKeys },
    search,
  );
  return { distancesM: candidates.map(({ distanceM }) => distanceM), queryCount, readCount };
}

/** Returns distances instead of ids, since drivers at the same distance can come in either order. */
function scanAllDrivers(
  drivers: DriverProfile[],
  { center, vehicleType, excludedDriverIds, maxCount = 1 }: DriverSearch,
) {
  return drivers
    .filter((driver) => driver.online && driver.status === 'approved' && driver.vehicleType === vehicleType)
    .filter((driver) => !driver.activeRideId && !driver.activeOfferId && NOW - driver.lastSeenAt! < 60_000)
    .filter(({ id }) => !excludedDriverIds.includes(id))
    .map((driver) => calculateDistanceM(center, { lat: driver.lastLat!, lng: driver.lastLng! }))
    .filter((distanceM) => distanceM <= 3000)
    .sort((first, second) => first - second)
    .slice(0, maxCount);
}

function sampleCityPoints(numRuns: number, seed: number) {
  const offsetArbitrary = fc
    .noBias(fc.integer({ min: -500_000, max: 500_000 }))
    .map((value) => (value / 1_000_000) * CITY_WIDTH_DEGREES);
  return fc
    .sample(fc.tuple(offsetArbitrary, offsetArbitrary), { numRuns, seed })
    .map(([lat, lng]) => ({ lat: CITY_CENTER.lat + lat, lng: CITY_CENTER.lng + lng }));
}

it('returns the same drivers as a full scan', async () => {
  const placementArbitrary = fc.record({
    distanceFraction: fc.integer({ min: 0, max: 1000 }).map((value) => value / 1000),
    heading: fc.integer({ min: 0, max: 359 }),
    fields: fc.constantFrom<Partial<DriverProfile>>(
      {},
      {},
      {},
      { lastSeenAt: NOW - 59_999 },
      { lastSeenAt: NOW - 60_000 },
      { online: false },
      { status: 'suspended' },
      { vehicleType: 'cab' },
      { activeRideId: 'ride' },
      { activeOfferId: 'offer', activeOfferExpiresAt: NOW + 1 },
    ),
  });
  const searchArbitrary = fc.record({
    center: fc.record({
      lat: fc.double({ min: 8, max: 37, noNaN: true }),
      lng: fc.double({ min: 68, max: 97, noNaN: true }),
    }),
    vehicleType: fc.constant('auto' as const),
    excludedDriverIds: fc.subarray(['driver0', 'driver1']),
    maxCount: fc.constantFrom(1, 3),
    initialRadiusM: fc.option(fc.integer({ min: 0, max: 3000 }), { nil: undefined }),
  });
  await fc.assert(
    fc.asyncProperty(
      searchArbitrary,
      fc.constantFrom(600, 3200, 6000),
      fc.array(placementArbitrary, { maxLength: 30, size: 'max' }),
      async (search, spreadM, placements) => {
        const drivers = placements.map(({ distanceFraction, heading, fields }, index) =>
          createDriver(index, movePoint(search.center, distanceFraction * spreadM, heading), {
            vehicleType: 'auto',
            ...fields,
          }),
        );
        const { distancesM, queryCount } = await runSearch(drivers, search);
        expect(distancesM).toEqual(scanAllDrivers(drivers, search));
        expect(queryCount).toBeLessThanOrEqual(4);
      },
    ),
    { numRuns: 1000 },
  );
});

it('reads fewer than 10 documents on average to find the nearest of 5,000 drivers', async () => {
  const drivers = sampleCityPoints(5000, 1).map((point, index) =>
    createDriver(index, point, { vehicleType: VEHICLE_TYPES[index % 3] }),
  );
  const centers = sampleCityPoints(200, 2);
  const sparseAreaKeys = new Set<string>();
  let totalReadCount = 0;
  for (const center of centers) {
    const search = { center, vehicleType: 'auto' as const, excludedDriverIds: [] };
    const { distancesM, readCount } = await runSearch(drivers, search, sparseAreaKeys);
    expect(distancesM).toEqual(scanAllDrivers(drivers, search));
    totalReadCount += readCount;
  }
  expect(totalReadCount / centers.length).toBeLessThan(10);
});

it.each([
  ['the nearest preferred driver', ['driver1', 'driver2'], 1000],
  ['the nearest driver if none is preferred', [], 100],
])('returns %s', async (_name, preferredIds: string[], expectedDistanceM) => {
  const drivers = [100, 1000, 2000].map((distanceM, index) =>
    createDriver(index, movePoint(CITY_CENTER, distanceM, 0), { vehicleType: 'auto' }),
  );
  const { distancesM } = await runSearch(drivers, {
    center: CITY_CENTER,
    vehicleType: 'auto',
    excludedDriverIds: [],
    isPreferred: ({ driver }) => preferredIds.includes(driver.id),
  });
  expect(distancesM).toEqual([expect.closeTo(expectedDistanceM)]);
});

it('queries the whole radius at once only while the area is sparse', async () => {
  const search = { center: CITY_CENTER, vehicleType: 'auto' as const, excludedDriverIds: [] };
  const drivers = [100, ...Array<number>(20).fill(2900)].map((distanceM, index) =>
    createDriver(index, movePoint(CITY_CENTER, distanceM, 90), { vehicleType: 'auto' }),
  );
  const sparseAreaKeys = new Set<string>();
  expect(await runSearch(drivers.slice(-1), search, sparseAreaKeys)).toMatchObject({ queryCount: 4 });
  expect(await runSearch(drivers.slice(-1), search, sparseAreaKeys)).toMatchObject({ queryCount: 1 });
  expect(await runSearch(drivers, search, sparseAreaKeys)).toMatchObject({ readCount: 22 });
  expect(await runSearch(drivers, search, sparseAreaKeys)).toMatchObject({ readCount: 2 });
});

it('bills one read for each retry in an empty area', async () => {
  const search = {
    center: CITY_CENTER,
    vehicleType: 'auto' as const,
    excludedDriverIds: [],
    initialRadiusM: 3000,
  };
  expect(await runSearch([], search)).toEqual({ distancesM: [], queryCount: 1, readCount: 1 });
});
