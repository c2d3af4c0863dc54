import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { accountOperations } from '@/domain/api/accountOperations';
import { useDriverProfile } from '@/hooks/driver/useDriverState';
import { useCommand } from '@/hooks/useCommand';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { showToast } from '@/services/toast';
import type { EditorModel } from '@/types/form';

const resolver = yupResolver(accountOperations.setPayoutUpiId.inputSchema);

export function usePayoutEditor(): EditorModel<{ upiId: string }> {
  const { t } = useTranslation();
  const setPayoutUpiId = useCommand('setPayoutUpiId');
  const form = useForm({ resolver, defaultValues: { upiId: useDriverProfile()?.payoutUpiId ?? '' } });
  const { discard, closeAfterSave } = useDiscardGuard(form.formState.isDirty);

  const model = useFormSubmit(form, async (input) => {
    const { error } = await setPayoutUpiId.run(input, { handledCodes: 'all' });
    if (error) return error;
    showToast('success', t('payout.saved', input));
    closeAfterSave();
    return undefined;
  });
  return { ...model, discard };
}
