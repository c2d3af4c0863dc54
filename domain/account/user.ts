import type { CancelFeeDue } from '@/domain/money/types';

export const ROLES = ['rider', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['en', 'hi', 'kn'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface User {
  id: string;
  phone: string;
  name: string;
  email: string | null;
  language: Language;
  role: Role;
  isOperator: boolean;
  /** The ride that this user has booked or is driving, until it reaches a final status. */
  activeRideId: string | null;
  /** Completed rides that this user has not paid for. */
  unpaidRideIds: string[];
  /** Cancellation fees that no later ride has reserved. */
  cancelFeesDue: CancelFeeDue[];
  createdAt: number;
  deletionRequestedAt: number | null;
}
