import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import type { Point } from '@/domain/geo/point';
import type { DescribedPlace } from '@/domain/places/userPlaces';
import { placesApi } from '@/store/api/placesApi';

interface PointDescription {
  /** Null until the request settles. A failure gives a generic label, since the point is still usable. */
  place: DescribedPlace | null;
  /** Belongs to an earlier point while the current one loads. */
  latestLabel: string | undefined;
}

export function usePointDescription(point: Point | null): PointDescription {
  const { t } = useTranslation();
  const { data, currentData, isError } = placesApi.useReverseGeocodePointQuery(point ?? skipToken, {
    refetchOnReconnect: true,
  });
  const description = currentData ?? (isError ? { label: t('places.pinnedLocation') } : null);
  return {
    place: point && description && { lat: point.lat, lng: point.lng, ...description },
    latestLabel: isError ? undefined : data?.label,
  };
}
