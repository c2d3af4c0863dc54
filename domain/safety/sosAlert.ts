import { millisecondsInDay } from 'date-fns/constants';

import type { Language, Role } from '@/domain/account/user';
import type { Point } from '@/domain/geo/point';
import type { Ride } from '@/domain/ride/ride';
import type { ContactDetails } from '@/domain/safety/emergencyContact';

export const ALERT_POSITION_INTERVAL_MS = 10_000;
export const CLOSED_ALERT_RETENTION_MS = 90 * millisecondsInDay;

/** `sent` means that the gateway accepted the message, not that it was delivered. */
export type SmsStatus = 'sending' | 'sent' | 'failed';

export interface AlertPosition extends Point {
  /** Capture time on the server's clock. */
  at: number;
}

export interface SosAlert {
  id: string;
  userId: string;
  rideId: string;
  /** The sender's part in the ride. */
  role: Role;
  name: string;
  phone: string;
  language: Language;
  token: string;
  url: string;
  position: AlertPosition | null;
  contacts: (ContactDetails & { smsStatus: SmsStatus })[];
  /** `sent` once the message to any operator is accepted. The sender reads this document, so it names none. */
  operatorSmsStatus: SmsStatus;
  smsAttemptCount: number;
  smsAttemptedAt: number | null;
  createdAt: number;
  /** When the link stopped following the sender. */
  endedAt: number | null;
  endedBy: 'sender' | 'operator' | null;
  /** Only an operator closes an alert, since a sender can be forced to end it. */
  closedAt: number | null;
  purgeAt: number | null;
}

export const SOS_REQUEST_STATUSES = ['sending', 'retrying', 'refused'] as const;

/** An alert that the server has not confirmed. */
export interface SosRequest {
  alertId: string;
  rideId: string;
  position: AlertPosition | null;
  status: (typeof SOS_REQUEST_STATUSES)[number];
}

export function getOtherPartyId({ role }: SosAlert, ride: Ride | null): string | null {
  return (role === 'rider' ? ride?.driverId : ride?.riderId) ?? null;
}

export function listSmsStatuses({ contacts, operatorSmsStatus }: SosAlert): SmsStatus[] {
  return [...contacts.map(({ smsStatus }) => smsStatus), operatorSmsStatus];
}

/** Returns the most recent of `positions`, without any other fields. */
export function pickLatestPosition(...positions: (AlertPosition | null | undefined)[]): AlertPosition | null {
  const [latest] = positions.filter((position) => !!position).sort((first, second) => second.at - first.at);
  return latest ? { lat: latest.lat, lng: latest.lng, at: latest.at } : null;
}

export function getPositionAgeS({ at }: AlertPosition, now: number): number {
  return Math.max(1, Math.round((now - at) / 1000));
}
