import { useTranslation } from 'react-i18next';

import { isBilledRide, type BilledRide } from '@/domain/money/ridePayment';
import { useServices } from '@/hooks/useServices';
import { useIsConnected } from '@/hooks/useSession';
import { useAppSelector } from '@/hooks/useStore';
import { formatReceiptText } from '@/locales/formatReceipt';
import { showToast } from '@/services/toast';
import { moneyApi } from '@/store/api/moneyApi';
import { selectSnapshot } from '@/store/slices/snapshotsSlice';

interface ReceiptModel {
  ride: BilledRide | null;
  isError: boolean;
  reloadRide: () => void;
  shareReceipt: () => void;
}

export function useReceipt(rideId: string): ReceiptModel {
  const { t } = useTranslation();
  const { system } = useServices();
  const isConnected = useIsConnected();
  const storedRide = useAppSelector((state) => selectSnapshot(state, 'ride', rideId));
  const { currentData, refetch } = moneyApi.useWatchReceiptRideQuery(rideId);
  const latestRide = currentData?.value ?? storedRide;
  const ride = latestRide && isBilledRide(latestRide) ? latestRide : null;

  return {
    ride,
    isError: !isConnected || Boolean(currentData?.error) || currentData?.value !== undefined,
    reloadRide: () => void refetch(),
    shareReceipt() {
      if (!ride) return;
      system.shareText(formatReceiptText(t, ride)).catch(() => showToast('error', t('receipt.shareFailed')));
    },
  };
}
