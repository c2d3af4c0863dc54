import type { TFunction } from 'i18next';

import type { ApiError } from '@/domain/api/errors';

export function translateError(t: TFunction, { code, params }: ApiError): string {
  return t([`errors.${code}`, 'errors.unexpected'], params);
}
