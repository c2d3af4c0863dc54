import type { FareRule } from '@/domain/money/types';

/** `operatorAudit.actions` in locales/ holds the text. */
export type AuditAction =
  | 'accountTicketAnswered'
  | 'alertClosed'
  | 'chatOpened'
  | 'disputeChargedToWallet'
  | 'disputePaidByOperator'
  | 'disputePaidInCash'
  | 'driverApproved'
  | 'driverSetPending'
  | 'driverSuspended'
  | 'fareRuleChanged'
  | 'feeWaived'
  | 'operatorGranted'
  | 'operatorRevoked'
  | 'payoutRecorded'
  | 'rideCancelled'
  | 'rideCompleted'
  | 'rideRefunded'
  | 'settlementExported'
  | 'ticketAnswered';

/** Holds ids instead of names, so that data deletion can anonymise it. */
export interface AuditEntry {
  id: string;
  action: AuditAction;
  /** Null for a change made from the command line. */
  operatorId: string | null;
  /** The user whom the action concerns; for an action on a ride, its rider. */
  userId: string | null;
  rideId: string | null;
  rideDriverId: string | null;
  amount: number | null;
  /** The operator's reason, answer or bank reference. */
  note: string | null;
  fareChange: { previousRule: FareRule; rule: FareRule } | null;
  createdAt: number;
}
