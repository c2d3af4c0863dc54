import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { MapScreen } from '@/components/ui/MapScreen';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import { isFreeRiderCancellation } from '@/domain/ride/booking';
import { getDrop, getPickup, type Ride } from '@/domain/ride/ride';
import { BookingSummary } from '@/features/booking/BookingSummary';
import { RideOutcomeView } from '@/features/booking/RideOutcomeView';
import { RouteMap } from '@/features/booking/RouteMap';
import { SearchStatus } from '@/features/booking/SearchStatus';
import { useRideOutcome } from '@/hooks/booking/useRideOutcome';
import { useSearchWatchdog } from '@/hooks/booking/useSearchWatchdog';
import { useRiderCancellation } from '@/hooks/riderTrip/useRiderCancellation';
import { useServerTime } from '@/hooks/useServerTime';
import { useCurrentRide } from '@/hooks/useSession';

const PROGRESS_INTERVAL_MS = 1_000;

export function SearchingScreen(): ReactElement | null {
  const ride = useCurrentRide();
  if (!ride) return null;
  const hasOutcome = ride.status !== 'requested' && !isFreeRiderCancellation(ride);
  return hasOutcome ? <RideOutcome key={ride.id} ride={ride} /> : <ActiveSearch ride={ride} />;
}

function ActiveSearch({ ride }: { ride: Ride }): ReactElement {
  const { t } = useTranslation();
  const { cancelRide, isCancelling } = useRiderCancellation(ride);
  useSearchWatchdog(ride);

  return (
    <MapScreen
      testID="searching"
      map={<RouteMap pickup={getPickup(ride)} drop={getDrop(ride)} />}
      header={<LiveSearchStatus ride={ride} />}
      footer={
        <Button
          variant="outline"
          label={t('common.cancel')}
          isLoading={isCancelling}
          onPress={() => cancelRide(null)}
        />
      }
    >
      <BookingSummary ride={ride} />
    </MapScreen>
  );
}

function LiveSearchStatus({ ride }: { ride: Ride }): ReactElement {
  return <SearchStatus ride={ride} now={useServerTime(PROGRESS_INTERVAL_MS)} />;
}

function RideOutcome({ ride }: { ride: Ride }): ReactElement {
  const outcome = useRideOutcome(ride);
  useAndroidBack(outcome.onDismiss, useIsFocused());
  return <RideOutcomeView ride={ride} {...outcome} />;
}
