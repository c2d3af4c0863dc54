import { defineOperation } from '@/domain/api/defineOperation';
import { ticketContentSchema } from '@/domain/support/ticket';
import { idSchema, optionalIdSchema } from '@/domain/validation';

export const supportOperations = {
  createSupportTicket: defineOperation(
    'signedIn',
    ticketContentSchema.shape({ ticketId: idSchema, rideId: optionalIdSchema }).exact(),
  ),
};
