import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import { getPartyRole } from '@/domain/ride/ride';
import type { UserContext } from '@/functions/src/context';
import { consumeRateLimit, getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { requireRide, requireUser } from '@/functions/src/transactions/requireDocuments';

export async function createSupportTicket(
  context: UserContext,
  { ticketId, rideId = null, category, message }: OperationInput<'createSupportTicket'>,
): Promise<void> {
  const { uid } = context;
  const ride = rideId ? await requireRide(context.db, rideId, uid) : null;
  return context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(
      ['users', uid],
      ['supportTickets', ticketId],
      getRateLimitKey('ticketsPerUser', uid),
    );
    const user = await requireUser(transaction, uid);
    const ticket = await transaction.get('supportTickets', ticketId);
    if (ticket) {
      if (ticket.userId !== uid || ticket.rideId !== rideId) {
        throw new OperationError('forbidden', `ticketId ${ticketId} belongs to another user or ride`);
      }
      // After a lost response, the author can edit the text before sending it again.
      if (ticket.status === 'open') transaction.update('supportTickets', ticketId, { category, message });
      return;
    }
    await consumeRateLimit(context, transaction, 'ticketsPerUser', uid);
    transaction.set('supportTickets', {
      id: ticketId,
      userId: uid,
      role: ride ? getPartyRole(ride, uid) : user.role,
      rideId,
      pickupLocality: ride?.pickupLocality ?? null,
      dropLocality: ride?.dropLocality ?? null,
      category,
      message,
      status: 'open',
      answer: null,
      createdAt: context.clock.now(),
      answeredAt: null,
    });
  });
}
