import { object, type InferType } from 'yup';

import type { Role } from '@/domain/account/user';
import { createEnumSchema, textSchema } from '@/domain/validation';

const MAX_TICKET_TEXT_LENGTH = 1000;

export const TICKET_CATEGORIES = ['fare', 'payment', 'behaviour', 'safety', 'lostItem', 'other'] as const;
export const TICKET_STATUSES = ['open', 'answered'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];

export const ticketTextSchema = textSchema
  .max(MAX_TICKET_TEXT_LENGTH, 'support.textLength')
  .required('support.textRequired');

export const ticketContentSchema = object({
  category: createEnumSchema(TICKET_CATEGORIES).required('support.categoryRequired'),
  message: ticketTextSchema,
});
export type TicketContent = InferType<typeof ticketContentSchema>;

/** A problem that one party of a ride has reported. The other party never sees it. */
export interface SupportTicket extends TicketContent {
  id: string;
  userId: string;
  /** The author's role in the ride. */
  role: Role;
  rideId: string;
  pickupLocality: string;
  dropLocality: string;
  status: TicketStatus;
  answer: string | null;
  createdAt: number;
  answeredAt: number | null;
}
