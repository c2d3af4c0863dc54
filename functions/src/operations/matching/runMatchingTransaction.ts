import type { ServerContext } from '@/functions/src/context';
import { VersionConflictError } from '@/functions/src/db/database';
import type { Transaction } from '@/functions/src/db/transaction';
import {
  findNearestDrivers,
  type DriverSearch,
} from '@/functions/src/operations/matching/findNearestDrivers';
import type { Candidate } from '@/functions/src/transactions/offers';

const MAX_OFFER_ATTEMPT_COUNT = 8;

export type CandidateFinder = (search: DriverSearch) => Promise<Candidate | undefined>;

/**
 * Runs a transaction that can make an offer. Candidates are read without locks, so rides that compete for a
 * driver cannot deadlock: the first commit succeeds, and the others fail their version check and search again.
 * After MAX_OFFER_ATTEMPT_COUNT conflicts, `body` runs with no candidate and leaves the offer to the next step.
 */
export async function runMatchingTransaction(
  context: ServerContext,
  body: (transaction: Transaction, findCandidate: CandidateFinder) => Promise<void>,
): Promise<void> {
  const findCandidate: CandidateFinder = async (search) => (await findNearestDrivers(context, search))[0];
  for (let attemptCount = 0; attemptCount < MAX_OFFER_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return await context.db.runTransaction((transaction) => body(transaction, findCandidate));
    } catch (error) {
      if (!(error instanceof VersionConflictError)) throw error;
    }
  }
  await context.db.runTransaction((transaction) => body(transaction, () => Promise.resolve(undefined)));
}
