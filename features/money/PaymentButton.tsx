import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getPaymentStage, type BilledRide } from '@/domain/money/ridePayment';
import type { PaymentMethod } from '@/domain/money/types';

interface PaymentButtonProps {
  ride: BilledRide;
  action: 'pay' | 'addMoney' | 'finish';
  method: PaymentMethod;
  rating: number | null;
  isActionPending: boolean;
  isConnected: boolean;
  onPress: () => void;
}

export function PaymentButton({
  ride,
  action,
  method,
  rating,
  isActionPending,
  isConnected,
  onPress,
}: PaymentButtonProps): ReactElement {
  const { t } = useTranslation();

  function getLabel(): string {
    if (action === 'finish')
      return t(rating === ride.rating ? 'payment.viewReceipt' : 'payment.submitRating');
    if (action === 'addMoney') return t('wallet.addMoney');
    const stage = getPaymentStage(ride);
    if (method === 'upi' && stage === 'upiPending') return t('wallet.reopenCheckout');
    if (method === 'upi' && stage === 'upiFailed') return t('payment.retryUpi');
    return t(`payment.payWith.${method}`, { amount: ride.amountDue });
  }

  return (
    <Button
      size="large"
      label={getLabel()}
      isLoading={isActionPending}
      isDisabled={!isConnected && action !== 'finish'}
      onPress={onPress}
    />
  );
}
