import { millisecondsInDay } from 'date-fns/constants';

import { getIndiaWeekStart } from '@/domain/indiaTime';
import {
  applyLedgerEntry,
  createDriverBalance,
  getDailyEarnings,
  getUnsettledAmount,
  getWeeklyEarnings,
} from '@/domain/money/earnings';
import type { LedgerEntry } from '@/domain/money/ledger';

const SUNDAY_18_40_UTC = Date.parse('2027-01-03T18:40:00Z');
const SUNDAY_18_20_UTC = Date.parse('2027-01-03T18:20:00Z');

function createEntry(fields: Partial<LedgerEntry>): LedgerEntry {
  return {
    id: 'entry',
    driverId: 'driver',
    type: 'ride',
    status: 'settled',
    rideId: 'ride',
    trip: null,
    earnedAmount: 0,
    cashAmount: 0,
    owedAmount: 0,
    createdAt: SUNDAY_18_40_UTC,
    ...fields,
  };
}

function applyEntries(entries: Partial<LedgerEntry>[]) {
  return entries.reduce(
    (balance, fields) => applyLedgerEntry(balance, createEntry(fields), 1),
    createDriverBalance('driver'),
  );
}

describe('earnings', () => {
  it('counts a ride at Sunday 18:40 UTC on Monday, and one at 18:20 in the previous week', () => {
    const balance = applyEntries([{ earnedAmount: 100 }, { earnedAmount: 200, createdAt: SUNDAY_18_20_UTC }]);
    const getAmounts = (time: number) =>
      getWeeklyEarnings(balance, getIndiaWeekStart(time)).days.map((day) => day.earnedAmount);

    expect(getAmounts(SUNDAY_18_40_UTC)).toEqual([100, 0, 0, 0, 0, 0, 0]);
    expect(getAmounts(SUNDAY_18_20_UTC)).toEqual([0, 0, 0, 0, 0, 0, 200]);
  });

  it('separates cash, owed and unsettled amounts, and counts only rides as trips', () => {
    const balance = applyEntries([
      { earnedAmount: 10_500, cashAmount: 10_800, owedAmount: -300 },
      { earnedAmount: 12_000, owedAmount: 12_000 },
      { earnedAmount: 4000, status: 'awaiting_cash' },
      { type: 'cancel_fee', earnedAmount: 1000, owedAmount: 1000 },
      { type: 'payout', owedAmount: -5000 },
    ]);
    const today = getDailyEarnings(balance, SUNDAY_18_40_UTC);

    expect(today).toMatchObject({
      tripCount: 3,
      earnedAmount: 27_500,
      cashAmount: 10_800,
      owedAmount: 12_700,
    });
    expect(getUnsettledAmount(today)).toBe(4000);
    expect(balance.owedAmount).toBe(7700);
  });

  it('keeps 14 days, and changes only owedAmount when an older ride settles', () => {
    const balance = applyEntries(
      Array.from({ length: 30 }, (_, index) => ({
        earnedAmount: 100,
        createdAt: SUNDAY_18_40_UTC + index * millisecondsInDay,
      })),
    );
    const withoutEntry = applyLedgerEntry(balance, createEntry({ earnedAmount: 100 }), -1);
    const settled = applyLedgerEntry(withoutEntry, createEntry({ earnedAmount: 100, owedAmount: 100 }), 1);

    expect(balance.recentDays).toHaveLength(14);
    expect(settled).toEqual({ ...balance, owedAmount: 100 });
  });
});
