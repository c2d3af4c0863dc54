import type { OperationInput } from '@/domain/api/operations';
import type { Page } from '@/domain/data/query';
import type { AuditEntry } from '@/domain/operator/auditLog';
import type { AuditRecord } from '@/domain/operator/records';
import type { UserContext } from '@/functions/src/context';
import { queryAuditEntries } from '@/functions/src/db/queries/operatorQueries';
import { readContacts, type ContactLookup } from '@/functions/src/operations/operator/lookups';

export function createAuditRecord(entry: AuditEntry, getContact: ContactLookup): AuditRecord {
  return { ...entry, operator: getContact(entry.operatorId), user: getContact(entry.userId) };
}

export async function listAuditEntries(
  { db }: UserContext,
  { cursor }: OperationInput<'listAuditEntries'>,
): Promise<Page<AuditRecord>> {
  const page = await db.queryPage(queryAuditEntries(cursor));
  const getContact = await readContacts(
    db,
    page.items.flatMap(({ operatorId, userId }) => [operatorId, userId]),
  );
  return { ...page, items: page.items.map((entry) => createAuditRecord(entry, getContact)) };
}
