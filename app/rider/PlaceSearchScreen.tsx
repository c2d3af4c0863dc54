import type { ReactElement } from 'react';

import { LocationBanner } from '@/features/booking/LocationBanner';
import { PickupField } from '@/features/booking/PickupField';
import { KnownPlaces } from '@/features/places/KnownPlaces';
import { PlaceSearchLayout } from '@/features/places/PlaceSearchLayout';
import { SuggestionList } from '@/features/places/SuggestionList';
import { usePlaceSearch } from '@/hooks/places/usePlaceSearch';
import type { RootScreenProps } from '@/types/routes';

export function PlaceSearchScreen({ route }: RootScreenProps<'PlaceSearch'>): ReactElement {
  const { target } = route.params;
  const { location, suggestions, isSaving, choosePlace, ...search } = usePlaceSearch(target);
  const isPickup = target === 'pickup';

  return (
    <PlaceSearchLayout
      target={target}
      text={search.text}
      pickupField={
        target === 'drop' && (
          <PickupField
            pickupLabel={search.pickup?.label}
            canDetect={!location.fault}
            onPress={search.editPickup}
          />
        )
      }
      onChangeText={search.changeText}
      onUseCurrentLocation={isPickup && location.point ? () => choosePlace(null) : undefined}
      onOpenPin={search.openPin}
      onBack={search.goBack}
    >
      {suggestions && (
        <SuggestionList suggestions={suggestions} isDisabled={isSaving} onChoose={choosePlace} />
      )}
      <KnownPlaces
        savedPlaces={search.savedPlaces}
        recentPlaces={search.recentPlaces}
        hasSuggestions={suggestions !== null}
        isDisabled={isSaving}
        onChoose={choosePlace}
      />
      {isPickup && !suggestions && location.fault && (
        <LocationBanner fault={location.fault} onRequestAccess={location.requestAccess} />
      )}
    </PlaceSearchLayout>
  );
}
