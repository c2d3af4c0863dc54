import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { RouteSummary } from '@/components/ui/RouteSummary';
import { Text } from '@/components/ui/Text';
import { sumAmounts } from '@/domain/money/rupees';
import type { Ride } from '@/domain/ride/ride';
import { PAYMENT_METHOD_ICONS } from '@/features/money/paymentMethodIcons';

interface BookingSummaryProps {
  ride: Ride;
  /** Defaults to the fees that are reserved to `ride`. */
  carriedCancelFee?: number;
  /** A control beside the fare. */
  action?: ReactNode;
}

export function BookingSummary({
  ride,
  carriedCancelFee = sumAmounts(ride.carriedCancelFees),
  action,
}: BookingSummaryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View style={layoutStyles.row}>
        <Icon name={PAYMENT_METHOD_ICONS[ride.paymentMethod]} size={18} tone="muted" />
        <View style={layoutStyles.fill}>
          <Text variant="label">
            {t('booking.searching.fareEstimate', {
              fare: ride.estFare,
              paymentMethod: t(`payment.methods.${ride.paymentMethod}`),
            })}
          </Text>
          {carriedCancelFee > 0 && (
            <Text variant="caption" tone="muted">
              {t('booking.fares.carriedFee', { amount: carriedCancelFee })}
            </Text>
          )}
        </View>
        {action}
      </View>
      <Divider />
      <RouteSummary
        isCompact
        pickupLabel={ride.pickupLabel}
        pickupDetail={ride.pickupNote ?? undefined}
        dropLabel={ride.dropLabel}
      />
    </>
  );
}
