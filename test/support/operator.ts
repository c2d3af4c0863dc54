import type { Page, PageCursor } from '@/domain/data/query';
import type { TestUser } from '@/test/support/server/accountFixtures';
import type { createServerHarness } from '@/test/support/server/createServerHarness';
import { PICKUP_POINT } from '@/test/support/server/places';

type Server = ReturnType<typeof createServerHarness>;

export const REASON = 'Checked by phone';

/** In alphabetical order, since entries made on the manual clock share one time. */
export async function listAuditActions(server: Server) {
  return (await server.listDocuments('auditLog')).map(({ action }) => action).sort();
}

/** Returns the id of a ride that the rider cancelled after the driver arrived. */
export async function cancelWithFee(server: Server, rider: TestUser, driver: TestUser) {
  await driver.call('setDriverOnline', { online: true, position: PICKUP_POINT });
  const { id, fareRule } = await server.advanceRide(await server.bookRide(rider), driver, 'arrived');
  await rider.call('cancelRide', { rideId: id, acceptedCancelFee: fareRule.cancelFee });
  return id;
}

export async function fetchAllPages<Item>(fetchPage: (cursor: PageCursor | null) => Promise<Page<Item>>) {
  const pages: Item[][] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: Page<Item> = await fetchPage(cursor);
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}
