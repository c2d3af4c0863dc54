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

export interface DiscardModel {
  isVisible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** A form that edits stored values, and asks before it drops changes. */
export interface EditorModel<Values extends FieldValues> extends FormModel<Values> {
  discard: DiscardModel;
}
