import { skipToken } from '@reduxjs/toolkit/query';

import type { Point } from '@/domain/geo/point';
import { PINNED_LOCATION_LABEL } from '@/domain/places/placeLabels';
import type { DescribedPlace } from '@/domain/places/userPlaces';
import { placesApi } from '@/store/api/placesApi';

interface PointDescription {
  /** Null until the request settles. A failure gives a generic label, since the point is still usable. */
  place: DescribedPlace | null;
  /** Belongs to an earlier point while the current one loads. */
  latestLabel: string | undefined;
}

export function usePointDescription(point: Point | null): PointDescription {
  const { data, currentData, isError } = placesApi.useReverseGeocodePointQuery(point ?? skipToken, {
    refetchOnReconnect: true,
  });
  const description = currentData ?? (isError ? { label: PINNED_LOCATION_LABEL } : null);
  return {
    place: point && description && { lat: point.lat, lng: point.lng, ...description },
    latestLabel: isError ? undefined : data?.label,
  };
}
