import { millisecondsInDay } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { getIndiaDayStart, getIndiaTimeParts } from '@/domain/indiaTime';

// Every function formats in India Standard Time, whatever the time zone of the device.

const MONTH_KEYS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;
const WEEKDAY_KEYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

function formatMonth(t: TFunction, epochMs: number): string {
  return t(`dates.months.${MONTH_KEYS[getIndiaTimeParts(epochMs).monthIndex] ?? 'jan'}`);
}

/** Example: "Thu". */
export function formatWeekday(t: TFunction, epochMs: number): string {
  return t(`dates.weekdays.${WEEKDAY_KEYS[getIndiaTimeParts(epochMs).weekdayIndex] ?? 'mon'}`);
}

/** Example: "4:05 pm". */
export function formatTime(t: TFunction, epochMs: number): string {
  const { hour, minute } = getIndiaTimeParts(epochMs);
  const time = `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`;
  return t(hour < 12 ? 'dates.timeAm' : 'dates.timePm', { time });
}

/** Example: "7 Jan 2027". */
export function formatDate(t: TFunction, epochMs: number): string {
  const { dayOfMonth, year } = getIndiaTimeParts(epochMs);
  return t('dates.date', { day: dayOfMonth, month: formatMonth(t, epochMs), year });
}

/** Example: "7 Jan 2027, 4:05 pm". */
export function formatDateTime(t: TFunction, epochMs: number): string {
  return t('dates.dateTime', { date: formatDate(t, epochMs), time: formatTime(t, epochMs) });
}

/** Examples: "Today", "Yesterday", "Mon, 4 Jan" in the year of `now`, and "30 Dec 2026" in another. */
export function formatRelativeDay(t: TFunction, epochMs: number, now: number): string {
  const ageDays = (getIndiaDayStart(now) - getIndiaDayStart(epochMs)) / millisecondsInDay;
  if (ageDays === 0) return t('dates.today');
  if (ageDays === 1) return t('dates.yesterday');
  const { dayOfMonth, year } = getIndiaTimeParts(epochMs);
  if (year !== getIndiaTimeParts(now).year) return formatDate(t, epochMs);
  return t('dates.weekdayDate', {
    weekday: formatWeekday(t, epochMs),
    day: dayOfMonth,
    month: formatMonth(t, epochMs),
  });
}

/** Example: "Yesterday, 4:05 pm". */
export function formatRelativeDateTime(t: TFunction, epochMs: number, now: number): string {
  return t('dates.dateTime', { date: formatRelativeDay(t, epochMs, now), time: formatTime(t, epochMs) });
}
