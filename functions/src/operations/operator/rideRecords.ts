import type { OperationInput, OperationResult } from '@/domain/api/operations';
import { createPage, type Page, type PageCursor } from '@/domain/data/query';
import type { RideRecord } from '@/domain/operator/records';
import { getPartyRole, type Ride } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import type { Database } from '@/functions/src/db/database';
import {
  queryAuditEntriesOfRide,
  queryDisputedRides,
  queryMessagesOfRide,
  queryOffersOfRide,
  queryRidesByActivity,
  queryRidesOfUser,
  queryTicketsOfRide,
} from '@/functions/src/db/queries/operatorQueries';
import { createAuditRecord } from '@/functions/src/operations/operator/listAuditEntries';
import { findUserId, readContacts } from '@/functions/src/operations/operator/lookups';
import { createAuditEntryOnce, getRideAuditFields } from '@/functions/src/transactions/auditLog';
import { requireDocument } from '@/functions/src/transactions/requireDocuments';

/** Merges the rides that the user booked with those that the user drove, in the order of either query. */
async function searchRides(db: Database, search: string, cursor?: PageCursor | null): Promise<Page<Ride>> {
  const userId = await findUserId(db, search);
  if (!userId) return { items: [], nextCursor: null };
  const riderSpec = queryRidesOfUser(userId, false, cursor);
  const results = await Promise.all([db.query(riderSpec), db.query(queryRidesOfUser(userId, true, cursor))]);
  const rides = results
    .flat()
    .sort((first, second) => second.requestedAt - first.requestedAt || (first.id < second.id ? 1 : -1));
  return createPage(riderSpec, rides.slice(0, riderSpec.limit));
}

export async function listRides(
  { db }: UserContext,
  { filter, search, cursor }: OperationInput<'listRides'>,
): Promise<Page<Ride>> {
  const spec =
    filter === 'disputed' ? queryDisputedRides(cursor) : queryRidesByActivity(filter === 'live', cursor);
  const page = await (search ? searchRides(db, search, cursor) : db.queryPage(spec));
  // A list draws no route, and the path is most of a ride's size.
  return { ...page, items: page.items.map((ride) => ({ ...ride, path: [] })) };
}

export async function getRideRecord(
  { db }: UserContext,
  { rideId }: OperationInput<'getRideRecord'>,
): Promise<RideRecord> {
  const [ride, offers, tickets, auditEntries] = await Promise.all([
    requireDocument(db, 'rides', rideId),
    db.query(queryOffersOfRide(rideId)),
    db.query(queryTicketsOfRide(rideId)),
    db.query(queryAuditEntriesOfRide(rideId)),
  ]);
  const getContact = await readContacts(db, [
    ride.riderId,
    ride.driverId,
    ...offers.map(({ driverId }) => driverId),
    ...auditEntries.map(({ operatorId }) => operatorId),
  ]);
  return {
    ride,
    rider: getContact(ride.riderId),
    driver: getContact(ride.driverId),
    offers: offers
      .sort((first, second) => first.sentAt - second.sentAt)
      .map((offer) => ({ ...offer, driver: getContact(offer.driverId) })),
    tickets: tickets
      .sort((first, second) => first.createdAt - second.createdAt)
      .map((ticket) => ({ ...ticket, user: getContact(ticket.userId) })),
    auditEntries: auditEntries.map((entry) => createAuditRecord(entry, getContact)),
  };
}

/** No message is read unless the audit entry has been committed. */
export async function openRideChat(
  context: UserContext,
  { requestId, rideId, cursor }: OperationInput<'openRideChat'>,
): Promise<OperationResult<'openRideChat'>> {
  const auditedRide = await context.db.runTransaction(async (transaction) => {
    const ride = await requireDocument(transaction, 'rides', rideId);
    await createAuditEntryOnce(context, transaction, {
      id: requestId,
      action: 'chatOpened',
      ...getRideAuditFields(ride),
    });
    return ride;
  });
  // Read outside the transaction, which would otherwise block the parties' next message.
  const page = await context.db.queryPage(queryMessagesOfRide(rideId, cursor));
  return {
    ...page,
    items: page.items.map((message) => ({
      ...message,
      senderRole: getPartyRole(auditedRide, message.senderId),
    })),
  };
}
