import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '@/hooks/useOpenUrl';

/** Returns a function that opens the gateway's page or UPI link. The result arrives through a listener. */
export function useOpenCheckout(): (gatewayCheckoutUrl: string) => void {
  const { t } = useTranslation();
  return useOpenUrl(t('payment.openFailed'));
}
