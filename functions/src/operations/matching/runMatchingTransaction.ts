import type { ServerContext } from '@/functions/src/context';
import { VersionConflictError } from '@/functions/src/db/database';
import type { Transaction } from '@/functions/src/db/transaction';
import {
  findNearestDrivers,
  type DriverSearch,
} from '@/functions/src/operations/matching/findNearestDrivers';
import type { Candidate } from '@/functions/src/transactions/offers';

const MAX_OFFER_ATTEMPT_COUNT = 8;

export type CandidateFinder = (riderId: string, search: DriverSearch) => Promise<Candidate | undefined>;

type MatchingBody = (transaction: Transaction, findCandidate: CandidateFinder) => Promise<void>;

/**
 * Maps each driver whom an open transaction of this instance has chosen to its rider. Searches for other riders
 * prefer other drivers, which saves conflicts at a busy pickup. Only the version check guarantees one offer.
 */
const reservations = new Map<string, string>();

async function runWithReservations(context: ServerContext, body: MatchingBody): Promise<void> {
  const reservedDriverIds = new Set<string>();
  let isOpen = true;
  const findCandidate: CandidateFinder = async (riderId, search) => {
    const isPreferred = ({ driver }: Candidate): boolean =>
      (reservations.get(driver.id) ?? riderId) === riderId;
    const [candidate] = await findNearestDrivers(context, {
      ...search,
      excludedDriverIds: [riderId, ...search.excludedDriverIds],
      isPreferred,
    });
    // A refusal can end the transaction before its search.
    if (candidate && isOpen && isPreferred(candidate)) {
      reservations.set(candidate.driver.id, riderId);
      reservedDriverIds.add(candidate.driver.id);
    }
    return candidate;
  };
  try {
    await context.db.runTransaction((transaction) => body(transaction, findCandidate));
  } finally {
    isOpen = false;
    for (const id of reservedDriverIds) reservations.delete(id);
  }
}

/**
 * Runs a transaction that can make an offer. Candidates are read without locks, so rides that compete for a
 * driver cannot deadlock: the first commit succeeds, and the others fail their version check and search again.
 * After MAX_OFFER_ATTEMPT_COUNT conflicts, `body` runs with no candidate and leaves the offer to the next step.
 */
export async function runMatchingTransaction(context: ServerContext, body: MatchingBody): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_OFFER_ATTEMPT_COUNT; attemptCount += 1) {
    try {
      return await runWithReservations(context, body);
    } catch (error) {
      if (!(error instanceof VersionConflictError)) throw error;
    }
  }
  await context.db.runTransaction((transaction) => body(transaction, () => Promise.resolve(undefined)));
}
