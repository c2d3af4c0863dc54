import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { showToast } from '@/services/toast';

/** Returns a function that opens the gateway's page or UPI link. The result arrives through a listener. */
export function useOpenCheckout(): (gatewayCheckoutUrl: string) => void {
  const { t } = useTranslation();
  const { system } = useServices();
  return (gatewayCheckoutUrl) =>
    void system.openUrl(gatewayCheckoutUrl).catch(() => showToast('error', t('payment.openFailed')));
}
