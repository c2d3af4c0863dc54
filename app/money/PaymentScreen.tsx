import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationLink } from '@/app/chat/liveViews';
import { AfterTripSosButton } from '@/app/safety/liveViews';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { AmountCard } from '@/features/money/AmountCard';
import { FareBreakdown } from '@/features/money/FareBreakdown';
import { PaymentBanner } from '@/features/money/PaymentBanner';
import { PaymentButton } from '@/features/money/PaymentButton';
import { PaymentMethodList } from '@/features/money/PaymentMethodList';
import { RatingCard } from '@/features/money/RatingCard';
import { usePayment } from '@/hooks/money/usePayment';

export function PaymentScreen(): ReactElement | null {
  const { t } = useTranslation();
  const payment = usePayment();
  useAndroidBack(() => payment?.closePayment(), useIsFocused());
  if (!payment) return null;
  const { ride } = payment;
  const isPaid = ride.paymentStatus === 'paid';

  return (
    <Screen
      title={t('payment.title')}
      actions={
        <>
          <AfterTripSosButton ride={ride} />
          <IconButton
            icon="close"
            variant="soft"
            accessibilityLabel={t('common.close')}
            onPress={payment.closePayment}
          />
        </>
      }
      footer={<PaymentButton {...payment} onPress={payment.runAction} />}
      testID="payment-screen"
    >
      <AmountCard
        ride={ride}
        statusLabel={t(isPaid ? `payment.paidWith.${ride.paymentMethod}` : 'payment.amountDue')}
        detail={t('payment.tripSummary', {
          distanceM: ride.actualDistanceM,
          durationS: ride.actualDurationS,
        })}
      />
      <PaymentBanner {...payment} />
      {payment.action === 'finish' && <RatingCard {...payment} onChange={payment.selectRating} />}
      {!isPaid && <PaymentMethodList {...payment} onChange={payment.selectMethod} />}
      <FareBreakdown ride={ride} />
      <ConversationLink rideId={ride.id} />
    </Screen>
  );
}
