import { useNavigation } from '@react-navigation/native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { TopStripHost } from '@/components/ui/TopStripHost';
import type { Ride } from '@/domain/ride/ride';
import { getPositionAgeS, type AlertPosition } from '@/domain/safety/sosAlert';
import { SosButton } from '@/features/safety/SosButton';
import { TripSharingControls } from '@/features/safety/TripSharingControls';
import { useSosStripStatus } from '@/hooks/safety/useSosStripStatus';
import { useTripSharing } from '@/hooks/safety/useTripSharing';
import { useServerTime } from '@/hooks/useServerTime';

const STRIP_MESSAGE_KEYS = { active: 'safety.sos.strip', pending: 'safety.sos.retryingTitle' } as const;

export function TripSosButton({ ride }: { ride: Ride }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <SosButton
      onPress={() => navigate('Sos', { rideId: ride.id, regNumber: ride.driver?.regNumber ?? '' })}
    />
  );
}

/** The driver decides when a ride ends, so that must not remove the rider's SOS button. */
export function AfterTripSosButton({ ride }: { ride: Ride }): ReactElement | null {
  const now = useServerTime(millisecondsInMinute);
  return now < (ride.endedAt ?? now) + millisecondsInHour ? <TripSosButton ride={ride} /> : null;
}

export function TripShareButton({ ride }: { ride: Ride }): ReactElement {
  return <TripSharingControls {...useTripSharing(ride)} />;
}

export function SosStripHost({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useSosStripStatus();

  return (
    <TopStripHost
      message={status ? t(STRIP_MESSAGE_KEYS[status]) : undefined}
      icon="shield"
      tone="danger"
      onPress={() => navigate('Sos')}
      testID="sos-strip"
    >
      {children}
    </TopStripHost>
  );
}

export function LivePositionAge({
  position,
  emptyText,
}: {
  position: AlertPosition | null;
  emptyText: string;
}): ReactElement {
  const { t } = useTranslation();
  const now = useServerTime(1_000);
  return (
    <Text variant="small">
      {position ? t('safety.sos.positionShared', { ageS: getPositionAgeS(position, now) }) : emptyText}
    </Text>
  );
}
