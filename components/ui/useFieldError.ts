import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Translates a react-hook-form error whose message is an i18n key. Any other message is returned unchanged. */
export function useFieldError(error: Pick<FieldError, 'message'> | undefined): string | undefined {
  const { t } = useTranslation();

  return error?.message ? t(error.message, { defaultValue: error.message }) : undefined;
}
