import { OperationError } from '@/domain/api/errors';
import type { OperationInput } from '@/domain/api/operations';
import type { Page } from '@/domain/data/query';
import type { TicketRecord } from '@/domain/operator/records';
import type { UserContext } from '@/functions/src/context';
import { queryAnsweredTickets, queryOpenTickets } from '@/functions/src/db/queries/operatorQueries';
import { readContacts } from '@/functions/src/operations/operator/lookups';
import { createAuditEntry, getRideAuditFields } from '@/functions/src/transactions/auditLog';
import { notifyExistingUser } from '@/functions/src/transactions/notifications';
import { requireDocument } from '@/functions/src/transactions/requireDocuments';

export async function listSupportTickets(
  { db }: UserContext,
  { status, cursor }: OperationInput<'listSupportTickets'>,
): Promise<Page<TicketRecord>> {
  const page = await db.queryPage(
    status === 'open' ? queryOpenTickets(cursor) : queryAnsweredTickets(cursor),
  );
  const getContact = await readContacts(
    db,
    page.items.map(({ userId }) => userId),
  );
  return { ...page, items: page.items.map((ticket) => ({ ...ticket, user: getContact(ticket.userId) })) };
}

export function answerSupportTicket(
  context: UserContext,
  { ticketId, answer }: OperationInput<'answerSupportTicket'>,
): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const ticket = await requireDocument(transaction, 'supportTickets', ticketId);
    if (ticket.answer === answer) return;
    if (ticket.answer)
      throw new OperationError('request_conflict', `ticket ${ticketId} has a different answer`);
    const { userId, rideId } = ticket;
    const ride = rideId ? await requireDocument(transaction, 'rides', rideId) : null;
    transaction.update('supportTickets', ticketId, {
      status: 'answered',
      answer,
      answeredAt: context.clock.now(),
    });
    await notifyExistingUser(context, transaction, { userId, messageKey: 'ticketAnswered', rideId });
    createAuditEntry(context, transaction, {
      action: ride ? 'ticketAnswered' : 'accountTicketAnswered',
      ...(ride ? getRideAuditFields(ride) : { userId }),
      note: answer,
    });
  });
}
