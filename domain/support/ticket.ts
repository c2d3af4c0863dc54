import { object, type InferType } from 'yup';

import type { Role } from '@/domain/account/user';
import { createEnumSchema, textSchema } from '@/domain/validation';

const MAX_TICKET_TEXT_LENGTH = 1000;

const RIDE_CATEGORIES = ['fare', 'payment', 'behaviour', 'safety', 'lostItem', 'other'] as const;
const TICKET_CATEGORIES = ['account', ...RIDE_CATEGORIES] as const;
export type TicketCategory = (typeof TICKET_CATEGORIES)[number];

export function listTicketCategories(rideId: string | null): readonly TicketCategory[] {
  return rideId ? RIDE_CATEGORIES : ['account', 'payment', 'other'];
}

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

/** A problem that a user has reported. The other party of its ride never sees it. */
export interface SupportTicket extends TicketContent {
  id: string;
  userId: string;
  /** The author's role in the ride, or the account's role without a ride. */
  role: Role;
  /** Null, like both localities, for a problem with the account, such as a suspension or a top-up. */
  rideId: string | null;
  pickupLocality: string | null;
  dropLocality: string | null;
  status: TicketStatus;
  answer: string | null;
  createdAt: number;
  answeredAt: number | null;
}
