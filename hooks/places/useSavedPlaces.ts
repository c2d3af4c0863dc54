import type { SerializedError } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';

import type { ApiError } from '@/domain/api/errors';
import type { DescribedPlace, SavedPlace, SavedPlaceKey } from '@/domain/places/userPlaces';
import { useAppSelector } from '@/hooks/useStore';
import { showErrorToast } from '@/services/toast';
import { getApiError } from '@/store/api/baseApi';
import { placesApi } from '@/store/api/placesApi';
import { selectUid } from '@/store/slices/sessionSlice';

/** A write that fails shows a toast and resolves to false. */
interface SavedPlaces {
  /** Undefined while loading. */
  savedPlaces: SavedPlace[] | undefined;
  isSaving: boolean;
  savePlace: (key: SavedPlaceKey, place: DescribedPlace) => Promise<boolean>;
  removePlace: (place: SavedPlace) => Promise<boolean>;
}

function reportWriteResult({ error }: { error?: ApiError | SerializedError }): boolean {
  if (error) showErrorToast(getApiError(error));
  return !error;
}

export function useSavedPlaces(): SavedPlaces {
  const userId = useAppSelector(selectUid);
  const [setSavedPlace, { isLoading: isSetting }] = placesApi.useSetSavedPlaceMutation();
  const [deleteSavedPlace, { isLoading: isDeleting }] = placesApi.useDeleteSavedPlaceMutation();

  return {
    savedPlaces: placesApi.useWatchSavedPlacesQuery(userId ?? skipToken).data?.value,
    isSaving: isSetting || isDeleting,
    savePlace: async (key, place) =>
      userId !== null && reportWriteResult(await setSavedPlace({ userId, key, place })),
    removePlace: async (place) => reportWriteResult(await deleteSavedPlace(place)),
  };
}
