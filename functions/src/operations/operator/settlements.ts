import { OperationError } from '@/domain/api/errors';
import type { OperationInput, OperationResult } from '@/domain/api/operations';
import type { Page } from '@/domain/data/query';
import { getIndiaTimeParts } from '@/domain/indiaTime';
import type { DriverBalance } from '@/domain/money/ledger';
import type { AmountTotal, SettlementRecord } from '@/domain/operator/records';
import type { UserContext } from '@/functions/src/context';
import type { Database } from '@/functions/src/db/database';
import { hashDocumentId } from '@/functions/src/db/hashDocumentId';
import { queryOwedBalances, queryOwedTotal } from '@/functions/src/db/queries/operatorQueries';
import { formatSettlementCsv } from '@/functions/src/operations/operator/formatSettlementCsv';
import { readContacts } from '@/functions/src/operations/operator/lookups';
import { createAuditEntry, createAuditEntryOnce } from '@/functions/src/transactions/auditLog';
import { notifyExistingUser } from '@/functions/src/transactions/notifications';
import { postLedgerEntry } from '@/functions/src/transactions/postLedgerEntry';

const MAX_EXPORT_ROW_COUNT = 5000;

async function readSettlementRecords(db: Database, balances: DriverBalance[]): Promise<SettlementRecord[]> {
  const driverIds = balances.map(({ id }) => id);
  const [getContact, profiles] = await Promise.all([
    readContacts(db, driverIds),
    db.getMany('driverProfiles', driverIds),
  ]);
  return balances.map(({ id, owedAmount }) => ({
    id,
    owedAmount,
    user: getContact(id),
    regNumber: profiles.get(id)?.regNumber ?? null,
    payoutUpiId: profiles.get(id)?.payoutUpiId ?? null,
  }));
}

function formatFileName(time: number): string {
  const { year, monthIndex, dayOfMonth, hour, minute } = getIndiaTimeParts(time);
  const parts = [year, monthIndex + 1, dayOfMonth, hour, minute].map((part) => String(part).padStart(2, '0'));
  return `tipahi-settlement-${parts.join('-')}.csv`;
}

export async function listSettlements(
  { db }: UserContext,
  { cursor }: OperationInput<'listSettlements'>,
): Promise<Page<SettlementRecord>> {
  const page = await db.queryPage(queryOwedBalances(cursor));
  return { ...page, items: await readSettlementRecords(db, page.items) };
}

export function getSettlementTotal({ db }: UserContext): Promise<AmountTotal> {
  return db.sum(queryOwedTotal());
}

/** Uses one query, because a balance that changed between two pages could be listed twice. */
export async function exportSettlements(context: UserContext): Promise<OperationResult<'exportSettlements'>> {
  const { db, clock } = context;
  const balances = await db.query({ ...queryOwedBalances(), limit: MAX_EXPORT_ROW_COUNT + 1 });
  const records = await readSettlementRecords(db, balances.slice(0, MAX_EXPORT_ROW_COUNT));
  const amount = records.reduce((total, { owedAmount }) => total + owedAmount, 0);
  await db.runTransaction((transaction) =>
    createAuditEntry(context, transaction, { action: 'settlementExported', amount }),
  );
  return {
    fileName: formatFileName(clock.now()),
    csv: formatSettlementCsv(records),
    isTruncated: balances.length > records.length,
  };
}

/** Records a transfer that the operator has made. A bank reference counts once for each driver. */
export function recordPayout(
  context: UserContext,
  { requestId, driverId, amount, reference }: OperationInput<'recordPayout'>,
): Promise<void> {
  const entryId = `payout:${hashDocumentId(`${driverId}:${reference}`)}`;
  return context.db.runTransaction(async (transaction) => {
    await transaction.prefetch(
      ['auditLog', requestId],
      ['driverLedger', entryId],
      ['driverBalances', driverId],
      ['users', driverId],
      ['deletionJobs', driverId],
    );
    const details = {
      id: requestId,
      action: 'payoutRecorded',
      userId: driverId,
      amount,
      note: reference,
    } as const;
    if (!(await createAuditEntryOnce(context, transaction, details))) return;

    // The job may already have removed the uid from the ledger and the audit log.
    if (await transaction.get('deletionJobs', driverId)) {
      throw new OperationError('account_deleted', 'a deletion job is running for driverId');
    }
    if (await transaction.get('driverLedger', entryId)) {
      throw new OperationError('payout_already_recorded', 'the driver has a payout with this reference');
    }
    const maxAmount = Math.max((await transaction.get('driverBalances', driverId))?.owedAmount ?? 0, 0);
    if (amount > maxAmount) {
      throw new OperationError('payout_too_large', `amount ${amount} exceeds owedAmount ${maxAmount}`, {
        maxAmount,
      });
    }
    await postLedgerEntry(transaction, {
      id: entryId,
      driverId,
      type: 'payout',
      status: 'settled',
      rideId: null,
      earnedAmount: 0,
      cashAmount: 0,
      owedAmount: -amount,
      trip: null,
      createdAt: context.clock.now(),
    });
    await notifyExistingUser(context, transaction, {
      userId: driverId,
      messageKey: 'payoutSent',
      messageParams: { amount, reference },
    });
  });
}
