import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { isBilledRide } from '@/domain/money/ridePayment';
import type { Ride } from '@/domain/ride/ride';

interface PastRideButtonsProps {
  ride: Ride;
  canBook: boolean;
  onBookAgain: (ride: Ride) => void;
  onBookReturn: (ride: Ride) => void;
  onOpenPayment: (ride: Ride) => void;
}

export function PastRideButtons({
  ride,
  canBook,
  onBookAgain,
  onBookReturn,
  onOpenPayment,
}: PastRideButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isUnpaid = isBilledRide(ride) && ride.paymentStatus !== 'paid';

  return (
    <>
      {isUnpaid && (
        <Button
          label={
            ride.paymentStatus === 'pending'
              ? t('history.viewPayment')
              : t('history.pay', { amount: ride.amountDue })
          }
          onPress={() => onOpenPayment(ride)}
        />
      )}
      <View style={layoutStyles.wrapRow}>
        <Button
          variant="outline"
          label={t('history.returnTrip')}
          onPress={() => onBookReturn(ride)}
          isDisabled={!canBook}
          style={layoutStyles.grow}
        />
        <Button
          variant={isUnpaid ? 'outline' : 'filled'}
          label={t('history.bookAgain')}
          onPress={() => onBookAgain(ride)}
          isDisabled={!canBook}
          style={layoutStyles.grow}
        />
      </View>
    </>
  );
}
