import { getIndiaDayStart, getIndiaWeekStart } from '@/domain/indiaTime';
import { i18n } from '@/locales';
import { formatDateTime, formatRelativeDay } from '@/locales/formatDate';

const t = i18n.getFixedT('en');

describe('India Standard Time', () => {
  it.each([
    ['2026-12-31T18:30:00Z', '1 Jan 2027, 12:00 am'],
    ['2027-01-07T06:35:00Z', '7 Jan 2027, 12:05 pm'],
    ['2027-01-07T18:29:00Z', '7 Jan 2027, 11:59 pm'],
  ])('formats %s as %s', (time, expectedText) => {
    expect(formatDateTime(t, Date.parse(time))).toBe(expectedText);
  });

  it.each([
    ['2027-01-06T18:30:00Z', 'Today'],
    ['2027-01-06T18:29:00Z', 'Yesterday'],
    ['2027-01-04T06:00:00Z', 'Mon, 4 Jan'],
    ['2026-12-30T06:00:00Z', '30 Dec 2026'],
  ])('names the day of %s as %s', (time, expectedText) => {
    expect(formatRelativeDay(t, Date.parse(time), Date.parse('2027-01-07T06:00:00Z'))).toBe(expectedText);
  });

  it('starts a day and a week on Sunday at 18:30 UTC', () => {
    const expectedStart = Date.parse('2027-01-10T18:30:00Z');
    expect(getIndiaDayStart(expectedStart + 600_000)).toBe(expectedStart);
    expect(getIndiaWeekStart(expectedStart + 600_000)).toBe(expectedStart);
    expect(getIndiaWeekStart(expectedStart - 1)).toBe(Date.parse('2027-01-03T18:30:00Z'));
  });
});
