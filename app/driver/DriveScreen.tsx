import { useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveDriverMap, LiveUnconfirmedCashCard } from '@/app/driver/liveViews';
import { LoadingScreen } from '@/app/LoadingScreen';
import { NotificationBell } from '@/app/notifications/NotificationBell';
import { ContactSupportButton } from '@/app/support/ContactSupportButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MapScreen } from '@/components/ui/MapScreen';
import { AvailabilityHeader } from '@/features/driver/AvailabilityHeader';
import { BatteryAdviceDialog } from '@/features/driver/BatteryAdviceDialog';
import { LocationFaultBanner } from '@/features/driver/LocationFaultBanner';
import { TodaySummary } from '@/features/driver/TodaySummary';
import { VehicleSummary } from '@/features/driver/VehicleSummary';
import { useRiderLocation } from '@/hooks/booking/useRiderLocation';
import { useBatteryAdvice } from '@/hooks/driver/useBatteryAdvice';
import { useAvailability, useDriverProfile, useHasQueuedRideCommand } from '@/hooks/driver/useDriverState';
import { useLocationFault } from '@/hooks/driver/useLocationFault';
import { useOnlineToggle } from '@/hooks/driver/useOnlineToggle';
import { useTodayEarnings } from '@/hooks/driver/useTodayEarnings';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import type { TabParamList } from '@/types/routes';

export function DriveScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const profile = useDriverProfile();
  const availability = useAvailability();
  const { isOnline, isPending, setOnline } = useOnlineToggle();
  const batteryAdvice = useBatteryAdvice();
  const pushPermission = usePushPermission();
  const locationFault = useLocationFault();
  const hasQueuedRideCommand = useHasQueuedRideCommand();
  const today = useTodayEarnings();
  const { point } = useRiderLocation();
  if (!profile || !availability) return <LoadingScreen />;

  return (
    <MapScreen
      testID="driver-home"
      map={<LiveDriverMap vehicleType={profile.vehicleType} fallbackPoint={point} />}
      topRight={<NotificationBell />}
      header={
        <AvailabilityHeader
          availability={availability}
          isOnline={isOnline}
          isPending={isPending}
          onToggle={setOnline}
        />
      }
      footer={
        availability === 'suspended' ? (
          <ContactSupportButton />
        ) : (
          (availability === 'offline' || availability === 'otherPhone') && (
            <Button
              size="large"
              icon="power"
              label={t(availability === 'offline' ? 'driver.goOnline' : 'driver.useThisPhone')}
              isLoading={isPending}
              onPress={() => setOnline(true)}
            />
          )
        )
      }
    >
      {availability === 'suspended' && profile.statusReason ? (
        <Banner tone="danger" message={t('driver.statusReason', { reason: profile.statusReason })} />
      ) : null}
      <LocationFaultBanner {...locationFault} />
      {hasQueuedRideCommand && <Banner icon="cloud-upload" message={t('driver.queuedRide')} />}
      {isOnline && !pushPermission.isGranted && (
        <Banner
          tone="warning"
          icon="notifications-off"
          message={t('driver.silentOffers')}
          action={{ label: t('driver.allowNotifications'), onPress: pushPermission.requestPermission }}
        />
      )}
      <LiveUnconfirmedCashCard />
      {availability === 'pending' ? (
        <VehicleSummary vehicle={profile} />
      ) : (
        <TodaySummary today={today} onPress={() => navigation.navigate('Earnings')} />
      )}
      <BatteryAdviceDialog {...batteryAdvice} />
    </MapScreen>
  );
}
