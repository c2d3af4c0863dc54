import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { accountOperations } from '@/domain/api/accountOperations';
import { useDriverProfile } from '@/hooks/driver/useDriverState';
import { useCommand } from '@/hooks/useCommand';
import { useEditor } from '@/hooks/useEditor';
import { showToast } from '@/services/toast';
import type { EditorModel } from '@/types/form';

const resolver = yupResolver(accountOperations.setPayoutUpiId.inputSchema);

export function usePayoutEditor(): EditorModel<{ upiId: string }> {
  const { t } = useTranslation();
  const setPayoutUpiId = useCommand('setPayoutUpiId');
  const form = useForm({ resolver, defaultValues: { upiId: useDriverProfile()?.payoutUpiId ?? '' } });

  return useEditor(form, async (input) => {
    const { error } = await setPayoutUpiId.run(input, { handledCodes: 'all' });
    if (!error) showToast('success', t('payout.saved', input));
    return error;
  });
}
