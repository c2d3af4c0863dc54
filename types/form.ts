import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface SubmitModel {
  onSubmit: () => void;
  isSubmitting: boolean;
  /** Why the last submission failed, if no single field is the cause. */
  submitError: string | undefined;
}

/** What a form's hook hands to its view. */
export interface FormModel<Values extends FieldValues> extends SubmitModel {
  form: UseFormReturn<Values>;
}
