import { unparse } from 'papaparse';

import { formatPhoneNumber, INDIA_CALLING_CODE } from '@/domain/account/phone';
import { PAISE_PER_RUPEE } from '@/domain/money/rupees';
import type { SettlementRecord } from '@/domain/operator/records';

const COLUMN_NAMES = ['Driver ID', 'Name', 'Phone', 'Registration', 'UPI ID', 'Amount (INR)'];
/** Without it, Excel reads names in Indian scripts in a legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** Unlike Papa Parse's default, it also matches multi-line text, leading spaces and full-width signs. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** The space in a phone number keeps a spreadsheet from converting it to a number. */
export function formatSettlementCsv(records: SettlementRecord[]): string {
  const data = records.map(({ id, user, regNumber, payoutUpiId, owedAmount }) => [
    id,
    user?.name,
    user && formatPhoneNumber(user.phone).replace(`${INDIA_CALLING_CODE} `, ''),
    regNumber,
    payoutUpiId,
    (owedAmount / PAISE_PER_RUPEE).toFixed(2),
  ]);
  return (
    BYTE_ORDER_MARK +
    unparse({ fields: COLUMN_NAMES, data }, { quotes: true, escapeFormulae: FORMULA_PATTERN })
  );
}
