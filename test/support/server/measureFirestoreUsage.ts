import { DocumentReference, Firestore, Query, QuerySnapshot, Transaction } from 'firebase-admin/firestore';

type AsyncMethods = Record<string, (...parameters: unknown[]) => Promise<unknown>>;

function countReads(result: unknown) {
  if (Array.isArray(result)) return result.length;
  return result instanceof QuerySnapshot ? Math.max(1, result.size) : 1;
}

/**
 * Counts the Admin SDK's reads and writes during `action` as Firestore bills them. roundTripCount is the
 * longest chain of requests in which each starts after the one before it has finished.
 */
export async function measureFirestoreUsage(action: () => Promise<unknown>) {
  const usage = { readCount: 0, writeCount: 0, roundTripCount: 0 };

  function trackRead(prototype: object, method: string) {
    const original = (prototype as AsyncMethods)[method]!;
    return jest.spyOn(prototype as AsyncMethods, method).mockImplementation(async function (
      this: unknown,
      ...parameters
    ) {
      const depth = usage.roundTripCount + 1;
      const result = await original.apply(this, parameters);
      usage.roundTripCount = Math.max(usage.roundTripCount, depth);
      usage.readCount += countReads(result);
      return result;
    });
  }

  const { runTransaction } = Firestore.prototype;
  const writeSpies = (['set', 'update', 'delete'] as const).map((method) =>
    jest.spyOn(Transaction.prototype, method),
  );
  const requestSpies = [
    trackRead(DocumentReference.prototype, 'get'),
    trackRead(Query.prototype, 'get'),
    trackRead(Transaction.prototype, 'get'),
    trackRead(Transaction.prototype, 'getAll'),
    jest.spyOn(Firestore.prototype, 'runTransaction').mockImplementation(async function (
      this: Firestore,
      ...parameters
    ) {
      const result = await runTransaction.apply(this, parameters);
      usage.roundTripCount += 1;
      return result;
    }),
  ];
  try {
    await action();
    return { ...usage, writeCount: writeSpies.reduce((sum, spy) => sum + spy.mock.calls.length, 0) };
  } finally {
    for (const spy of [...writeSpies, ...requestSpies]) spy.mockRestore();
  }
}
