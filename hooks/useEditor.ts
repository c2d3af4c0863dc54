import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { ApiError } from '@/domain/api/errors';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit, type FieldsByErrorCode } from '@/hooks/useFormSubmit';
import type { EditorModel } from '@/types/form';

interface EditorOptions<Values extends FieldValues> {
  /** Defaults to the form's `isDirty`. */
  hasChanges?: boolean;
  fieldsByErrorCode?: FieldsByErrorCode<Values>;
}

/** A form whose screen closes once `save` resolves without an error. */
export function useEditor<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  save: (values: Values) => Promise<ApiError | undefined>,
  { hasChanges = form.formState.isDirty, fieldsByErrorCode }: EditorOptions<Values> = {},
): EditorModel<Values> {
  const { discard, closeAfterSave } = useDiscardGuard(hasChanges);

  async function saveValues(values: Values): Promise<ApiError | undefined> {
    const error = await save(values);
    if (!error) closeAfterSave();
    return error;
  }

  return { ...useFormSubmit(form, saveValues, fieldsByErrorCode), discard };
}
