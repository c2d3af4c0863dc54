import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { ApiError } from '@/domain/api/errors';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showErrorToast, showToast } from '@/services/toast';
import type { ActionDialogModel } from '@/types/operator';

/** The record has changed, and fetching it again can unmount the dialog, so these refusals get a toast. */
const STALE_RECORD_CODES: ApiError['code'][] = [
  'fee_not_due',
  'invalid_ride_status',
  'payout_too_large',
  'refund_too_large',
  'request_conflict',
  'ride_not_disputed',
];

/**
 * A form in a dialog. Typed text and `requestId` outlast a failure and closing the dialog, so that a retry
 * after a lost response repeats the request instead of making a second one.
 */
export function useActionDialog<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  successMessage: string,
  runAction: (values: Values, requestId: string) => Promise<{ error?: ApiError }>,
): ActionDialogModel<Values> {
  const [isVisible, setIsVisible] = useState(false);
  const [requestId, setRequestId] = useState(randomUUID);

  const model = useFormSubmit(form, async (values) => {
    const { error } = await runAction(values, requestId);
    if (error && !STALE_RECORD_CODES.includes(error.code)) return error;
    setIsVisible(false);
    setRequestId(randomUUID());
    if (error) {
      showErrorToast(error);
    } else {
      form.reset();
      showToast('success', successMessage);
    }
    return undefined;
  });
  return { ...model, isVisible, onOpen: () => setIsVisible(true), onClose: () => setIsVisible(false) };
}
