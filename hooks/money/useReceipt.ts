import { useTranslation } from 'react-i18next';

import { isBilledRide, type BilledRide } from '@/domain/money/ridePayment';
import { usePastRide } from '@/hooks/history/usePastRide';
import { useServices } from '@/hooks/useServices';
import { formatReceiptText } from '@/locales/formatReceipt';
import { showToast } from '@/services/toast';

interface ReceiptModel {
  ride: BilledRide | null;
  isError: boolean;
  reloadRide: () => void;
  shareReceipt: () => void;
}

export function useReceipt(rideId: string): ReceiptModel {
  const { t } = useTranslation();
  const { system } = useServices();
  const { ride: latestRide, isError, reloadRide } = usePastRide(rideId);
  const ride = latestRide && isBilledRide(latestRide) ? latestRide : null;

  return {
    ride,
    isError,
    reloadRide,
    shareReceipt() {
      if (!ride) return;
      system.shareText(formatReceiptText(t, ride)).catch(() => showToast('error', t('receipt.shareFailed')));
    },
  };
}
