import { string, type StringSchema } from 'yup';

import { parseRupees } from '@/domain/money/rupees';
import { normalizeIdentifier, normalizeLine } from '@/domain/normalizeText';
import { createIntegerSchema, createNormalizedSchema } from '@/domain/validation';

const MAX_REASON_LENGTH = 200;
export const MAX_SEARCH_LENGTH = 40;

export const reasonSchema = createNormalizedSchema(normalizeLine)
  .max(MAX_REASON_LENGTH, 'operator.reasonLength')
  .required('operator.reasonRequired');

/** The bank's id of a transfer, such as the 12-digit UTR of a UPI payment. */
export const payoutReferenceSchema = createNormalizedSchema(normalizeIdentifier)
  .matches(/^[A-Z\d]{6,40}$/, 'operatorSettlement.referenceInvalid')
  .required('operatorSettlement.referenceInvalid');

/** Typed rupees within `bounds`, which are in paise. */
export function createRupeesTextSchema(
  bounds: { min: number; max: number },
  message: string,
): StringSchema<string> {
  const amountSchema = createIntegerSchema(bounds.min, bounds.max);
  return string()
    .defined()
    .test('rupees', message, (text) => amountSchema.isValidSync(parseRupees(text)));
}
