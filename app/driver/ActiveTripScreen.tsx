import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactButtons } from '@/app/chat/liveViews';
import { LiveDriverMap, LiveLegHeader, LiveUnconfirmedCashCard } from '@/app/driver/liveViews';
import { TripSosButton } from '@/app/safety/liveViews';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MapScreen } from '@/components/ui/MapScreen';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import { canTransition } from '@/domain/ride/stateMachine';
import { CancelTripDialog } from '@/features/driver/CancelTripDialog';
import { FarArrivalDialog } from '@/features/driver/FarArrivalDialog';
import { LocationFaultBanner } from '@/features/driver/LocationFaultBanner';
import { OtpPanel } from '@/features/driver/OtpPanel';
import { TripDetails } from '@/features/driver/TripDetails';
import { TripMainButton } from '@/features/driver/TripMainButton';
import { useIsTracking } from '@/hooks/driver/useDriverState';
import { useLocationFault } from '@/hooks/driver/useLocationFault';
import { useOnlineToggle } from '@/hooks/driver/useOnlineToggle';
import { useOtpEntry } from '@/hooks/driver/useOtpEntry';
import { useTripActions } from '@/hooks/driver/useTripActions';
import type { DriverStep } from '@/types/driver';

export function ActiveTripScreen({ ride, step }: { ride: Ride; step: DriverStep }): ReactElement {
  const { t } = useTranslation();
  const actions = useTripActions(ride);
  const otpEntry = useOtpEntry(ride);
  const locationFault = useLocationFault();
  const isTracking = useIsTracking();
  const toggle = useOnlineToggle();
  const leg = step === 'drop' ? 'drop' : 'pickup';
  const destination = leg === 'drop' ? getDrop(ride) : getPickup(ride);
  const dialogProps = { isPending: actions.isPending, onClose: actions.closeDialog };

  return (
    <MapScreen
      testID="driver-trip"
      map={<LiveDriverMap vehicleType={ride.vehicleType} leg={leg} destination={destination} />}
      topRight={<TripSosButton ride={ride} />}
      header={
        step === 'otp' ? (
          <OtpPanel riderName={ride.riderFirstName} {...otpEntry} />
        ) : (
          <LiveLegHeader leg={leg} destination={destination} onNavigate={actions.openDirections} />
        )
      }
      footer={
        <TripMainButton
          step={step}
          otpStatus={otpEntry.status}
          isPending={actions.isPending}
          onArrive={actions.requestArrival}
          onStart={actions.closeOtpPanel}
          onCancel={actions.requestCancellation}
          onEnd={actions.endRide}
        />
      }
    >
      <LocationFaultBanner {...locationFault} />
      {!isTracking && (
        <Banner
          tone="warning"
          message={t('driverTrip.otherPhone')}
          action={{
            label: t('driver.useThisPhone'),
            isLoading: toggle.isPending,
            onPress: () => toggle.setOnline(true),
          }}
        />
      )}
      {/* An offer can be accepted before the previous rider has paid. */}
      {step === 'pickup' && <LiveUnconfirmedCashCard />}
      <TripDetails ride={ride} leg={leg} contactActions={<ContactButtons rideId={ride.id} />} />
      {canTransition(ride.status, 'cancelled') && otpEntry.status !== 'locked' && (
        <Button
          variant="dangerText"
          size="small"
          label={t('driverTrip.cancel.action')}
          onPress={actions.requestCancellation}
        />
      )}
      <FarArrivalDialog
        {...dialogProps}
        isVisible={actions.openDialog === 'farArrival'}
        riderName={ride.riderFirstName}
        onConfirm={actions.markArrived}
      />
      <CancelTripDialog
        {...dialogProps}
        isVisible={actions.openDialog === 'cancel'}
        onConfirm={actions.cancelRide}
      />
    </MapScreen>
  );
}
