import { createPage, PAGE_SIZE, type PageCursor } from '@/domain/data/query';
import type { Ride } from '@/domain/ride/ride';
import { queryRideHistory } from '@/services/backend/queries/historyQueries';
import { connectClient, createTestServer } from '@/test/support/server';
import { seedRideHistory } from '@/test/support/server/seedRideHistory';

async function createHistory(rideCount: number) {
  const server = createTestServer();
  const rider = await server.createRider();
  const latestRide = await server.getDocument('rides', await server.bookRide(rider));
  await seedRideHistory(server.firestore, latestRide, rideCount - 1);
  return { latestRide, client: connectClient(server, rider), spec: queryRideHistory(rider.uid) };
}

describe('ride history', () => {
  it.each([20, 2000])('opens with 20 document reads at %i rides', async (rideCount) => {
    const { client, spec, latestRide } = await createHistory(rideCount);
    let unsubscribe = () => {};
    const rides = await new Promise<Ride[]>((next, error) => {
      unsubscribe = client.watchQuery(spec, { next, error });
    });
    unsubscribe();
    expect(rides).toHaveLength(20);
    expect(rides[0]).toEqual(latestRide);
  });

  it('lists each ride once, newest first, when a page ends between rides with the same time', async () => {
    const rideCount = 2 * PAGE_SIZE + 5;
    const { client, spec } = await createHistory(rideCount);
    const rides: Ride[] = [];
    let startAfter: PageCursor | null = null;
    do {
      const items: Ride[] = await client.fetchQuery({ ...spec, startAfter });
      rides.push(...items);
      startAfter = createPage(spec, items).nextCursor;
    } while (startAfter);

    expect([rides.length, new Set(rides.map(({ id }) => id)).size]).toEqual([rideCount, rideCount]);
    const times = rides.map(({ requestedAt }) => requestedAt);
    expect(times).toEqual([...times].sort((first, second) => second - first));
  });
});
