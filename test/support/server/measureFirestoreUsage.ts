import {
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  type AggregateField,
  type AggregateQuerySnapshot,
  type DocumentReference,
} from 'firebase-admin/firestore';

import { Database } from '@/functions/src/db/database';

type Method = (this: unknown, ...parameters: unknown[]) => unknown;
type Interceptor = (callOriginal: () => unknown, parameters: unknown[]) => unknown;

/** The rule that creates a ping reads its ride. The emulator does not report such lookups. */
export const RULE_LOOKUPS_PER_PING = 1;
const INDEX_ENTRIES_PER_READ = 1_000;

// firebase-admin exports AggregateQuery only as a type. Building a query opens no connection.
const aggregateQueryPrototype: object = Object.getPrototypeOf(new Firestore().collection('any').count());

function countReads(result: unknown) {
  if (Array.isArray(result)) return result.length;
  if (result instanceof QuerySnapshot) return Math.max(1, result.size);
  const { count } = (result as AggregateQuerySnapshot<{ count: AggregateField<number> }>).data();
  return Math.max(1, Math.ceil(count / INDEX_ENTRIES_PER_READ));
}

/** Returns a function that restores the method. */
function interceptMethod(prototype: object, name: string, interceptor: Interceptor) {
  const methods = prototype as Record<string, Method>;
  const original = methods[name]!;
  methods[name] = function (...parameters) {
    return interceptor(() => original.apply(this, parameters), parameters);
  };
  return () => void (methods[name] = original);
}

/**
 * Counts the Admin SDK's reads and writes during `action` as Firestore bills them. roundTripCount is the
 * longest chain of requests in which each starts after the one before it has finished. writeCount includes
 * the writes of a commit that fails.
 */
export async function measureFirestoreUsage(action: () => Promise<unknown>) {
  const usage = { readCount: 0, roundTripCount: 0 };
  const writtenPaths: string[] = [];

  const trackRead: Interceptor = async (callOriginal) => {
    const depth = usage.roundTripCount + 1;
    const result = await callOriginal();
    usage.roundTripCount = Math.max(usage.roundTripCount, depth);
    usage.readCount += countReads(result);
    return result;
  };
  // A driver query has two range fields, so it also pays for its index entries, assumed to be under 1,000.
  // trackRead has counted that read if the result is empty.
  const trackIndexScan: Interceptor = async (callOriginal) => {
    const matches = (await callOriginal()) as unknown[];
    if (matches.length > 0) usage.readCount += 1;
    return matches;
  };
  const trackWrite: Interceptor = (callOriginal, [reference]) => {
    writtenPaths.push((reference as DocumentReference).path);
    return callOriginal();
  };
  const trackCommit: Interceptor = async (callOriginal) => {
    const result = await callOriginal();
    usage.roundTripCount += 1;
    return result;
  };

  const restoreFunctions = [
    // DocumentReference.get calls Firestore.getAll.
    interceptMethod(Firestore.prototype, 'getAll', trackRead),
    interceptMethod(Firestore.prototype, 'runTransaction', trackCommit),
    interceptMethod(Query.prototype, 'get', trackRead),
    interceptMethod(Database.prototype, 'queryWithVersions', trackIndexScan),
    interceptMethod(aggregateQueryPrototype, 'get', trackRead),
    ...['get', 'getAll'].map((name) => interceptMethod(Transaction.prototype, name, trackRead)),
    ...['set', 'update', 'delete'].map((name) => interceptMethod(Transaction.prototype, name, trackWrite)),
  ];
  try {
    await action();
    return { ...usage, writeCount: writtenPaths.length, writtenPaths };
  } finally {
    for (const restoreMethod of restoreFunctions) restoreMethod();
  }
}
