import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChoiceGroup, type ChoiceGroupProps } from './ChoiceGroup';
import { useFieldError } from './useFieldError';

interface FormChoiceProps<Values extends FieldValues> extends Omit<
  ChoiceGroupProps<string>,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
}

/** A ChoiceGroup bound to react-hook-form. */
export function FormChoice<Values extends FieldValues>({
  control,
  name,
  ...groupProps
}: FormChoiceProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <ChoiceGroup<string>
      {...groupProps}
      value={value}
      onChange={onChange}
      error={useFieldError(fieldState.error)}
    />
  );
}
