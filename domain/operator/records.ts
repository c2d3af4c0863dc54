import type { User } from '@/domain/account/user';
import type { Vehicle, VehicleType } from '@/domain/account/vehicle';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { FareRule, PaymentMethod } from '@/domain/money/types';
import type { AuditEntry } from '@/domain/operator/auditLog';
import type { Offer } from '@/domain/ride/offer';
import type { Ride } from '@/domain/ride/ride';
import type { SupportTicket } from '@/domain/support/ticket';

// The results of the operator's reads. A null UserContact is a deleted account.

export type UserContact = Pick<User, 'id' | 'name' | 'phone'>;

export interface DriverRecord
  extends
    Vehicle,
    Pick<
      DriverProfile,
      | 'id'
      | 'status'
      | 'statusReason'
      | 'online'
      | 'activeRideId'
      | 'ratingAvg'
      | 'ratingCount'
      | 'photoId'
      | 'createdAt'
    > {
  user: UserContact | null;
  payoutUpiId: string | null;
}

export interface FareRuleRecord {
  rule: FareRule;
  /** True until the operator has stored a rule for this vehicle type. */
  isDefault: boolean;
}

export type TicketRecord = SupportTicket & { user: UserContact | null };
export type OfferRecord = Offer & { driver: UserContact | null };
export type AuditRecord = AuditEntry & { operator: UserContact | null; user: UserContact | null };

export interface RideRecord {
  ride: Ride;
  rider: UserContact | null;
  driver: UserContact | null;
  offers: OfferRecord[];
  tickets: TicketRecord[];
  auditEntries: AuditRecord[];
}

export interface SettlementRecord {
  /** The driver's uid, or the anonymous id of a deleted account. */
  id: string;
  owedAmount: number;
  user: UserContact | null;
  regNumber: string | null;
  payoutUpiId: string | null;
}

export interface AmountTotal {
  count: number;
  amount: number;
}

export interface QueueCounts {
  pendingDriverCount: number;
  openTicketCount: number;
  disputedRideCount: number;
  liveRideCount: number;
  onlineDriverCount: number;
}

export interface DaySummary {
  requestedCount: number;
  acceptedCount: number;
  completedCount: number;
  noDriverCount: number;
  cancelledCounts: Record<NonNullable<Ride['cancelledBy']>, number>;
  /** At the time of the request, whichever day is summarised. */
  onlineDriverCounts: Record<VehicleType, number>;
  payments: Record<PaymentMethod, AmountTotal>;
  refunds: AmountTotal;
  payouts: AmountTotal;
}

/** Returns the percentage of searches that found a driver, without those still open or cancelled first. */
export function calculateMatchPercent({ acceptedCount, noDriverCount }: DaySummary): number | null {
  const searchCount = acceptedCount + noDriverCount;
  return searchCount === 0 ? null : Math.round((100 * acceptedCount) / searchCount);
}
