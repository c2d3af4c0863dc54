import { applyLedgerEntry, createDriverBalance } from '@/domain/money/earnings';
import type { LedgerEntry } from '@/domain/money/ledger';
import type { Transaction } from '@/functions/src/db/transaction';

/** The only writer of driverLedger and driverBalances. An entry replaces any earlier one with its id. */
export async function postLedgerEntry(transaction: Transaction, entry: LedgerEntry): Promise<void> {
  await transaction.prefetch(['driverLedger', entry.id], ['driverBalances', entry.driverId]);
  const previous = await transaction.get('driverLedger', entry.id);
  // Data deletion can anonymise an entry before its ride, and the uid must not be written back.
  const driverId = previous?.driverId ?? entry.driverId;
  const stored = (await transaction.get('driverBalances', driverId)) ?? createDriverBalance(driverId);
  const balance = previous ? applyLedgerEntry(stored, previous, -1) : stored;
  transaction.set('driverLedger', { ...entry, driverId });
  transaction.set('driverBalances', applyLedgerEntry(balance, entry, 1));
}
