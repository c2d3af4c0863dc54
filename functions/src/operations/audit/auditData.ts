import type { Firestore } from 'firebase-admin/firestore';

import {
  AUDITED_COLLECTIONS,
  findViolations,
  type AuditRecords,
  type Violation,
} from '@/domain/audit/findViolations';
import { scanCollection } from '@/functions/src/db/scanCollection';

const DEFAULT_PAGE_SIZE = 1_000;

export interface AuditReport {
  documentCount: number;
  violations: Violation[];
}

/** Checks every invariant on one consistent snapshot, so it can run while rides are in progress. Writes nothing. */
export async function auditData(
  firestore: Firestore,
  now: number,
  pageSize = DEFAULT_PAGE_SIZE,
): Promise<AuditReport> {
  // Firestore refuses a readTime in its future, so the time comes from a read and not from this machine.
  const { readTime } = await firestore.collection('users').limit(1).get();
  const entries = await Promise.all(
    AUDITED_COLLECTIONS.map(async (collection) => {
      const documents: object[] = [];
      for await (const document of scanCollection(firestore, collection, readTime, pageSize)) {
        // The path is most of a ride's size, and no invariant reads it.
        documents.push('path' in document ? { ...document, path: [] } : document);
      }
      return [collection, documents] as const;
    }),
  );
  return {
    documentCount: entries.reduce((count, [, documents]) => count + documents.length, 0),
    violations: findViolations(Object.fromEntries(entries) as AuditRecords, now),
  };
}
