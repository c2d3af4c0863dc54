export const PAISE_PER_RUPEE = 100;

/** Formats paise with Indian digit grouping. Avoids `Intl`, whose output on Hermes differs by platform. */
export function formatRupees(paise: number): string {
  const magnitude = Math.abs(paise);
  const rupees = String(Math.floor(magnitude / PAISE_PER_RUPEE)).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  const remainder = magnitude % PAISE_PER_RUPEE;
  return `${paise < 0 ? '−' : ''}₹${rupees}${remainder ? `.${String(remainder).padStart(2, '0')}` : ''}`;
}
