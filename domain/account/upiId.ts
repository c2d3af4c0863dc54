import { normalizeDigits, normalizeLine } from '@/domain/normalizeText';
import { createNormalizedSchema } from '@/domain/validation';

/** Keyboards add a space after a full stop. Any other space is an error, since removing it could name another payee. */
function normalizeUpiId(text: string): string {
  return normalizeDigits(normalizeLine(text))
    .replace(/ ?([.@]) ?/g, '$1')
    .toLowerCase();
}

/** The handle after `@` has no full stop, which tells a UPI ID from an email address. */
export const upiIdSchema = createNormalizedSchema(normalizeUpiId)
  .matches(/^[a-z\d][a-z\d._-]{1,99}@[a-z][a-z\d]{1,49}$/, 'payout.upiIdInvalid')
  .required('payout.upiIdInvalid');
