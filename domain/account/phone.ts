import { parsePhoneNumberFromString } from 'libphonenumber-js';

import { normalizeDigits, normalizeLine } from '@/domain/normalizeText';
import { createNormalizedSchema } from '@/domain/validation';

export const INDIA_CALLING_CODE = '+91';

/** Returns the E.164 form, or `text` unchanged if it is not a phone number. */
export function normalizePhoneNumber(text: string): string {
  const options = { defaultCountry: 'IN', extract: false } as const;
  return (
    parsePhoneNumberFromString(normalizeDigits(normalizeLine(text)).replace(/[()]/g, ''), options)?.number ??
    text
  );
}

/** Formats an E.164 number, as in "+91 98765 43210". */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(/^(\+91)(\d{5})(\d{5})$/, '$1 $2 $3');
}

function getPhoneErrorKey(phone: string): string | null {
  if (/^\+(?!91)\d{7,}$/.test(phone)) return 'accountValidation.phoneCountry';
  if (!/^\+91\d{10}$/.test(phone)) return 'accountValidation.phoneLength';
  return /^\+91[6-9]/.test(phone) ? null : 'accountValidation.phonePrefix';
}

/** An Indian mobile number, cast to E.164. */
export const phoneSchema = createNormalizedSchema(normalizePhoneNumber)
  .required('accountValidation.phoneRequired')
  .test('phone', (phone, { createError }) => {
    const message = phone && getPhoneErrorKey(phone);
    return message ? createError({ message }) : true;
  });
