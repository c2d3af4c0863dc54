import { normalizeDigits, normalizeLine } from '@/domain/normalizeText';

export const PAISE_PER_RUPEE = 100;

/** Formats paise with Indian digit grouping. Avoids `Intl`, whose output on Hermes differs by platform. */
export function formatRupees(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = String(Math.floor(magnitude / PAISE_PER_RUPEE)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const remainder = magnitude % PAISE_PER_RUPEE;
  return `${paise < 0 ? '−' : ''}₹${rupees}${remainder ? `.${String(remainder).padStart(2, '0')}` : ''}`;
}

/** Formats paise as the text of a rupee field, such as `18` or `0.50`. */
export function formatRupeesInput(paise: number): string {
  return formatRupees(paise).replace(/[₹,]/g, '');
}

export function sumAmounts(items: readonly { amount: number }[]): number {
  return items.reduce((total, { amount }) => total + amount, 0);
}

/** Commas must group digits in the Indian or the Western way, so that `10,50` is not read as 1050. */
const RUPEES_PATTERN =
  /^(?:₹|rs\.?|inr)?(\d{1,9}|\d{1,3}(?:,\d{2,3}){0,2},\d{3}|(?=\.\d))(?:\.(\d{0,2}))?(?:\/-|₹|rs\.?)?$/i;

/** Converts typed rupees, such as `1,000`, `₹ 500` or `250.50`, to paise. Returns null for other text. */
export function parseRupees(text: string): number | null {
  const match = RUPEES_PATTERN.exec(normalizeDigits(normalizeLine(text)).replaceAll(' ', ''));
  if (!match) return null;
  const [, rupees = '', paise = ''] = match;
  return Number(rupees.replaceAll(',', '')) * PAISE_PER_RUPEE + Number(paise.padEnd(2, '0'));
}
