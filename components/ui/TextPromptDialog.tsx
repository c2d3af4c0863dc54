import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object, type StringSchema } from 'yup';

import { Dialog } from './Dialog';
import { FormField } from './FormField';

interface TextPromptDialogProps {
  isVisible: boolean;
  title: string;
  label: string;
  placeholder: string;
  submitLabel: string;
  /** The saved text. Unsaved edits outlast closing the dialog, until this changes. */
  value: string;
  schema: StringSchema<string>;
  isSubmitting?: boolean;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

/** A dialog that asks for one line of text. */
export function TextPromptDialog({
  label,
  placeholder,
  submitLabel,
  value,
  schema,
  isSubmitting,
  onSubmit,
  ...dialogProps
}: TextPromptDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    values: { text: value },
    resolver: yupResolver(object({ text: schema })),
  });
  const submitText = (): void => void handleSubmit(({ text }) => onSubmit(text))();

  return (
    <Dialog
      {...dialogProps}
      confirmAction={{ label: submitLabel, onPress: submitText, isLoading: isSubmitting }}
    >
      <FormField
        control={control}
        name="text"
        label={label}
        placeholder={placeholder}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitText}
      />
    </Dialog>
  );
}
