import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

/** Returns a function that opens the dialler with an E.164 number. */
export function useDialer(): (phone: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  return (phone) =>
    void system.openUrl(`tel:${phone}`).catch(() => showToast('error', t('operator.callFailed')));
}
