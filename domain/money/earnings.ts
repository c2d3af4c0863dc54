import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import { getIndiaDayStart } from '@/domain/indiaTime';
import type { DailyEarnings, DriverBalance, LedgerEntry } from '@/domain/money/ledger';

/** Enough for this week and the previous one. */
const RECENT_DAY_COUNT = 2 * daysInWeek;

export type EarningsTotals = Omit<DailyEarnings, 'dayStart'>;

export interface WeeklyEarnings extends EarningsTotals {
  /** Monday to Sunday. */
  days: DailyEarnings[];
}

const ZERO_TOTALS: EarningsTotals = { tripCount: 0, earnedAmount: 0, cashAmount: 0, owedAmount: 0 };

function addTotals(totals: EarningsTotals, change: EarningsTotals, sign: 1 | -1): EarningsTotals {
  return {
    tripCount: totals.tripCount + sign * change.tripCount,
    earnedAmount: totals.earnedAmount + sign * change.earnedAmount,
    cashAmount: totals.cashAmount + sign * change.cashAmount,
    owedAmount: totals.owedAmount + sign * change.owedAmount,
  };
}

export function createDriverBalance(driverId: string): DriverBalance {
  return { id: driverId, owedAmount: 0, recentDays: [] };
}

/** Returns the totals of the IST day that contains `time`. */
export function getDailyEarnings({ recentDays }: DriverBalance, time: number): DailyEarnings {
  const dayStart = getIndiaDayStart(time);
  return recentDays.find((day) => day.dayStart === dayStart) ?? { ...ZERO_TOTALS, dayStart };
}

export function getWeeklyEarnings(balance: DriverBalance, weekStart: number): WeeklyEarnings {
  const days = Array.from({ length: daysInWeek }, (_, index) =>
    getDailyEarnings(balance, weekStart + index * millisecondsInDay),
  );
  return { ...days.reduce<EarningsTotals>((totals, day) => addTotals(totals, day, 1), ZERO_TOTALS), days };
}

/** Returns the earnings from rides that are not paid yet. */
export function getUnsettledAmount({ earnedAmount, cashAmount, owedAmount }: EarningsTotals): number {
  return earnedAmount - cashAmount - owedAmount;
}

/** Adds `entry` to the running totals, or removes it if `sign` is -1. */
export function applyLedgerEntry(balance: DriverBalance, entry: LedgerEntry, sign: 1 | -1): DriverBalance {
  const owedAmount = balance.owedAmount + sign * entry.owedAmount;
  if (entry.type === 'payout') return { ...balance, owedAmount };

  const day = getDailyEarnings(balance, entry.createdAt);
  const totals = addTotals(day, { ...entry, tripCount: entry.type === 'ride' ? 1 : 0 }, sign);
  const recentDays = [...balance.recentDays.filter((other) => other !== day), { ...day, ...totals }]
    .sort((first, second) => first.dayStart - second.dayStart)
    .slice(-RECENT_DAY_COUNT);
  return { ...balance, owedAmount, recentDays };
}
