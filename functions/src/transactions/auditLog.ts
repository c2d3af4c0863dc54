import { randomUUID } from 'node:crypto';

import { OperationError } from '@/domain/api/errors';
import type { AuditEntry } from '@/domain/operator/auditLog';
import type { Ride } from '@/domain/ride/ride';
import type { Transaction } from '@/functions/src/db/transaction';
import type { Clock } from '@/functions/src/gateways/types';

export type AuditDetails = Pick<AuditEntry, 'action'> & Partial<Omit<AuditEntry, 'operatorId' | 'createdAt'>>;

const REQUEST_FIELDS = ['action', 'userId', 'rideId', 'amount', 'note'] as const;

export function getRideAuditFields(ride: Ride): Pick<AuditEntry, 'rideId' | 'userId' | 'rideDriverId'> {
  return { rideId: ride.id, userId: ride.riderId, rideDriverId: ride.driverId };
}

/** The only writer of auditLog. Call it in the transaction of the action. */
export function createAuditEntry(
  { uid, clock }: { uid: string | null; clock: Clock },
  transaction: Transaction,
  details: AuditDetails,
): void {
  transaction.set('auditLog', {
    id: randomUUID(),
    userId: null,
    rideId: null,
    rideDriverId: null,
    amount: null,
    note: null,
    fareChange: null,
    ...details,
    operatorId: uid,
    createdAt: clock.now(),
  });
}

/**
 * Creates the entry `details.id`, or returns false if this operator has already made the same request.
 * Throws `request_conflict` if the id belongs to a different request.
 */
export async function createAuditEntryOnce(
  context: { uid: string; clock: Clock },
  transaction: Transaction,
  details: AuditDetails & { id: string },
): Promise<boolean> {
  const entry = await transaction.get('auditLog', details.id);
  if (!entry) {
    createAuditEntry(context, transaction, details);
    return true;
  }
  const isSameRequest = REQUEST_FIELDS.every((field) => entry[field] === (details[field] ?? null));
  if (isSameRequest && entry.operatorId === context.uid) return false;
  throw new OperationError('request_conflict', `audit entry ${details.id} records a different request`);
}
