import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactBar } from '@/app/chat/liveViews';
import { LiveTripMap, LiveTripStatus } from '@/app/rider/liveViews';
import { TripShareButton, TripSosButton } from '@/app/safety/liveViews';
import { Button } from '@/components/ui/Button';
import { MapScreen } from '@/components/ui/MapScreen';
import { isOtpLocked, type Ride } from '@/domain/ride/ride';
import { BookingSummary } from '@/features/booking/BookingSummary';
import { CancelRideDialog } from '@/features/riderTrip/CancelRideDialog';
import { DriverCard } from '@/features/riderTrip/DriverCard';
import { OtpPanel } from '@/features/riderTrip/OtpPanel';
import { useRiderTrip } from '@/hooks/riderTrip/useRiderTrip';
import { useCurrentRide } from '@/hooks/useSession';

export function RiderTripScreen(): ReactElement | null {
  const ride = useCurrentRide();
  return ride ? <RiderTrip key={ride.id} ride={ride} /> : null;
}

function RiderTrip({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const { otp, photoUri, cancellation } = useRiderTrip(ride);
  const isWaiting = ride.status !== 'started';

  return (
    <MapScreen
      testID="rider-trip"
      maxSheetHeightRatio={0.68}
      map={<LiveTripMap ride={ride} />}
      topLeft={<TripShareButton ride={ride} />}
      topRight={<TripSosButton ride={ride} />}
      header={<LiveTripStatus ride={ride} />}
      footer={<ContactBar rideId={ride.id} />}
    >
      {isWaiting && <OtpPanel otp={otp} isLocked={isOtpLocked(ride)} onCancel={cancellation.openDialog} />}
      {ride.driver && <DriverCard driver={ride.driver} vehicleType={ride.vehicleType} photoUri={photoUri} />}
      <BookingSummary
        ride={ride}
        action={
          isWaiting && (
            <Button
              variant="dangerText"
              size="small"
              label={t('riderTrip.cancel.open')}
              onPress={cancellation.openDialog}
            />
          )
        }
      />
      {cancellation.quote && (
        <CancelRideDialog
          {...cancellation.quote}
          isCancelling={cancellation.isCancelling}
          onConfirm={cancellation.cancelRide}
          onClose={cancellation.closeDialog}
        />
      )}
    </MapScreen>
  );
}
