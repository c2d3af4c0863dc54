import type { TFunction } from 'i18next';

import type { ApiError } from '@/domain/api/errors';
import { translateMessage } from '@/locales/translateMessage';

export function translateError(t: TFunction, { code, params }: ApiError): string {
  return translateMessage(t, [`errors.${code}`, 'errors.unexpected'], params);
}
