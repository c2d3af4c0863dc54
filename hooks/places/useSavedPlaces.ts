import { skipToken } from '@reduxjs/toolkit/query';

import type { DescribedPlace, SavedPlace, SavedPlaceKey } from '@/domain/places/userPlaces';
import { useListenerStatus, type ListenerStatus } from '@/hooks/connection/useListenerStatus';
import { reportWriteResult } from '@/hooks/reportWriteResult';
import { useAppSelector } from '@/hooks/useStore';
import { placesApi } from '@/store/api/placesApi';
import { selectUid } from '@/store/slices/sessionSlice';

/** A write that fails shows a toast and resolves to false. */
interface SavedPlaces extends ListenerStatus {
  /** Undefined while loading. */
  savedPlaces: SavedPlace[] | undefined;
  isSaving: boolean;
  savePlace: (key: SavedPlaceKey, place: DescribedPlace) => Promise<boolean>;
  removePlace: (place: SavedPlace) => Promise<boolean>;
}

export function useSavedPlaces(): SavedPlaces {
  const userId = useAppSelector(selectUid);
  const { data } = placesApi.useWatchSavedPlacesQuery(userId ?? skipToken);
  const [setSavedPlace, { isLoading: isSetting }] = placesApi.useSetSavedPlaceMutation();
  const [deleteSavedPlace, { isLoading: isDeleting }] = placesApi.useDeleteSavedPlaceMutation();

  return {
    ...useListenerStatus(data),
    savedPlaces: data?.value,
    isSaving: isSetting || isDeleting,
    savePlace: async (key, place) =>
      userId !== null && reportWriteResult(await setSavedPlace({ userId, key, place })),
    removePlace: async (place) => reportWriteResult(await deleteSavedPlace(place)),
  };
}
