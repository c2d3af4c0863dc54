import { millisecondsInDay } from 'date-fns/constants';

import type { User } from '@/domain/account/user';

export const DELETION_GRACE_DAYS = 14;
export const DELETION_GRACE_PERIOD_MS = DELETION_GRACE_DAYS * millisecondsInDay;

export function getDeletionDueTime(deletionRequestedAt: number): number {
  return deletionRequestedAt + DELETION_GRACE_PERIOD_MS;
}

/** A deletion in progress, which the next run resumes after a crash. `id` is the uid. */
export interface DeletionJob {
  id: string;
  /** Replaces the uid in every record that stays. */
  anonymousId: string;
  startedAt: number;
}

/**
 * What the operator keeps of a deleted account. `id` is the anonymous id, which also keys the account's
 * `wallets` and `driverBalances` documents. The rides with that `riderId` hold any debt.
 */
export interface DeletedAccount extends Pick<User, 'role'> {
  id: string;
  deletedAt: number;
}
