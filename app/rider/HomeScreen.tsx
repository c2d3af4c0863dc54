import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { NotificationBell } from '@/app/notifications/NotificationBell';
import { MapScreen } from '@/components/ui/MapScreen';
import { DestinationButton } from '@/features/booking/DestinationButton';
import { HomeMap } from '@/features/booking/HomeMap';
import { HomeNotices } from '@/features/booking/HomeNotices';
import { LocationBanner } from '@/features/booking/LocationBanner';
import { NearbySummary } from '@/features/booking/NearbySummary';
import { PickupField } from '@/features/booking/PickupField';
import { PlaceShortcuts } from '@/features/booking/PlaceShortcuts';
import { PlaceRows } from '@/features/places/PlaceRows';
import { useHome } from '@/hooks/booking/useHome';

const RECENT_PLACE_COUNT = 2;
const MIN_HEIGHT_FOR_RECENT_PLACES = 700;

export function HomeScreen(): ReactElement {
  const { location, pickup, nearbyDrivers, blocker, ...home } = useHome();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_RECENT_PLACES;
  const isDisabled = blocker !== null;

  return (
    <MapScreen
      testID="rider-home"
      map={<HomeMap pickup={pickup} devicePoint={location.point} drivers={nearbyDrivers} />}
      topLeft={
        <PickupField
          isFloating
          pickupLabel={pickup?.label}
          canDetect={!location.fault}
          onPress={() => home.openSearch('pickup')}
        />
      }
      topRight={<NotificationBell />}
      header={
        <>
          {pickup && !blocker && <NearbySummary drivers={nearbyDrivers} />}
          <DestinationButton isDisabled={isDisabled} onPress={() => home.openSearch('drop')} />
        </>
      }
    >
      <HomeNotices blocker={blocker} onOpenUnpaidRide={home.openUnpaidRide} />
      {location.fault && !pickup && (
        <LocationBanner fault={location.fault} onRequestAccess={location.requestAccess} />
      )}
      <PlaceShortcuts
        savedPlaces={home.savedPlaces}
        isDisabled={isDisabled}
        onChoose={home.chooseSavedPlace}
        onAdd={home.openSearch}
        onManage={home.openSavedPlaces}
      />
      {isTall && (
        <PlaceRows
          places={home.recentPlaces.slice(0, RECENT_PLACE_COUNT)}
          icon="time-outline"
          isDisabled={isDisabled}
          onChoose={home.chooseRecentPlace}
        />
      )}
    </MapScreen>
  );
}
