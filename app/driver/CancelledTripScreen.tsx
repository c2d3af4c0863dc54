import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportProblemLink } from '@/app/support/ReportProblemLink';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { Ride } from '@/domain/ride/ride';
import { useDismissTrip } from '@/hooks/driver/useDismissTrip';

export function CancelledTripScreen({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const dismissTrip = useDismissTrip();
  useAndroidBack(dismissTrip, useIsFocused());
  const cancelledBy = ride.cancelledBy ?? 'system';

  return (
    <Screen
      testID="driver-trip-cancelled"
      footer={<Button size="large" label={t('common.done')} onPress={dismissTrip} />}
    >
      <EmptyState
        illustration="rides"
        title={t(`driverTrip.cancelled.${cancelledBy}.title`)}
        message={t(`driverTrip.cancelled.${cancelledBy}.message`, { name: ride.riderFirstName })}
      />
      {ride.cancelFeeRecipient === 'driver' && (
        <Banner
          tone="success"
          icon="cash"
          message={t('driverTrip.cancelled.fee', { cancelFee: ride.cancelFee })}
        />
      )}
      <ReportProblemLink rideId={ride.id} />
    </Screen>
  );
}
