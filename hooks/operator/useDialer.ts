import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '@/hooks/useOpenUrl';

/** Returns a function that opens the dialler with an E.164 number. */
export function useDialer(): (phone: string) => void {
  const { t } = useTranslation();
  const openUrl = useOpenUrl(t('operator.callFailed'));
  return (phone) => openUrl(`tel:${phone}`);
}
