import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { getPaymentStage, type BilledRide } from '@/domain/money/ridePayment';

const STAGE_TONES = {
  upiPending: 'info',
  upiFailed: 'danger',
  cashPending: 'info',
  disputed: 'warning',
} as const;

interface PaymentBannerProps {
  ride: BilledRide;
  shortfall: number;
  isConnected: boolean;
}

export function PaymentBanner({ ride, shortfall, isConnected }: PaymentBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const stage = getPaymentStage(ride);
  if (stage === 'paid') return null;
  if (!isConnected) return <Banner tone="info" icon="cash-outline" message={t('payment.offline')} />;
  if (shortfall > 0)
    return <Banner tone="warning" message={t('payment.walletShort', { amount: shortfall })} />;
  if (stage === 'due') return null;

  return (
    <Banner
      tone={STAGE_TONES[stage]}
      title={t(`payment.stages.${stage}.title`)}
      message={t(`payment.stages.${stage}.message`, { amount: ride.amountDue })}
    />
  );
}
