import { useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/domain/api/errors';
import { translateError } from '@/locales/translateError';
import type { FormModel } from '@/types/form';

export type FieldsByErrorCode<Values extends FieldValues> = Partial<
  Record<ApiError['code'], FieldPath<Values>>
>;

/**
 * Validates `form`, then calls `save`, which resolves to its failure if there is one. A failure whose code is
 * in `fieldsByErrorCode` is shown beside that field, and any other becomes `submitError`.
 */
export function useFormSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<ApiError | undefined>,
  fieldsByErrorCode: FieldsByErrorCode<Values> = {},
): FormModel<Values> {
  const { t } = useTranslation();
  const [submitError, setSubmitError] = useState<ApiError>();
  const { isSubmitting } = form.formState;

  async function submitValues(values: Values): Promise<void> {
    const error = await save(values);
    const field = error && fieldsByErrorCode[error.code];
    if (field) form.setError(field, { message: `errors.${error.code}` }, { shouldFocus: true });
    else setSubmitError(error);
  }

  return {
    form,
    isSubmitting,
    submitError: submitError && translateError(t, submitError),
    onSubmit() {
      if (isSubmitting) return;
      setSubmitError(undefined);
      void form.handleSubmit(submitValues)();
    },
  };
}
