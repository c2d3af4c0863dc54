import { skipToken } from '@reduxjs/toolkit/query';

import { findReplacedRecentPlace, type DescribedPlace, type RecentPlace } from '@/domain/places/userPlaces';
import { useAppSelector } from '@/hooks/useStore';
import { showErrorToast } from '@/services/toast';
import { getApiError } from '@/store/api/baseApi';
import { placesApi } from '@/store/api/placesApi';
import { selectUid } from '@/store/slices/sessionSlice';

interface RecentPlaces {
  /** Newest first. */
  recentPlaces: RecentPlace[];
  recordRecentPlace: (place: DescribedPlace) => void;
}

export function useRecentPlaces(): RecentPlaces {
  const userId = useAppSelector(selectUid);
  const recentPlaces = placesApi.useWatchRecentPlacesQuery(userId ?? skipToken).data?.value ?? [];
  const [setRecentPlace] = placesApi.useSetRecentPlaceMutation();

  async function recordRecentPlace(place: DescribedPlace): Promise<void> {
    if (!userId) return;
    const replacedId = findReplacedRecentPlace(recentPlaces, place)?.id;
    const response = await setRecentPlace({ userId, place, replacedId });
    const error = response.error && getApiError(response.error);
    // The next screen reports a lost connection itself.
    if (error && error.code !== 'network') showErrorToast(error);
  }

  return { recentPlaces, recordRecentPlace: (place) => void recordRecentPlace(place) };
}
