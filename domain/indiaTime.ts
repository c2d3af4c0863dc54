import { daysInWeek, millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

// India Standard Time has a fixed offset, so this module needs no `Intl`, whose output on Hermes differs by platform.
const IST_OFFSET_MS = 5.5 * millisecondsInHour;

export interface IndiaTimeParts {
  year: number;
  /** 0 is January. */
  monthIndex: number;
  dayOfMonth: number;
  /** 0 is Monday. */
  weekdayIndex: number;
  hour: number;
  minute: number;
}

export function getIndiaTimeParts(epochMs: number): IndiaTimeParts {
  const date = new Date(epochMs + IST_OFFSET_MS);
  return {
    year: date.getUTCFullYear(),
    monthIndex: date.getUTCMonth(),
    dayOfMonth: date.getUTCDate(),
    weekdayIndex: (date.getUTCDay() + daysInWeek - 1) % daysInWeek,
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
  };
}

/** Returns 00:00 IST of the day that contains epochMs. */
export function getIndiaDayStart(epochMs: number): number {
  return Math.floor((epochMs + IST_OFFSET_MS) / millisecondsInDay) * millisecondsInDay - IST_OFFSET_MS;
}

/** Returns Monday 00:00 IST of the week that contains epochMs. */
export function getIndiaWeekStart(epochMs: number): number {
  return getIndiaDayStart(epochMs) - getIndiaTimeParts(epochMs).weekdayIndex * millisecondsInDay;
}
