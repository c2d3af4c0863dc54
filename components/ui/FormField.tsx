import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useFieldError } from './useFieldError';

interface FormFieldProps<Values extends FieldValues, Context, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, Context, Output>;
  name: FieldPath<Values>;
}

/** A TextField bound to react-hook-form. The schema's messages are i18n keys. */
export function FormField<Values extends FieldValues, Context, Output>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, Context, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useFieldError(fieldState.error);

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
    />
  );
}
