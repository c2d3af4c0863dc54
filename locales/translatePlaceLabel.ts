import type { TFunction } from 'i18next';

import {
  CURRENT_LOCATION_LABEL,
  NEAR_LABEL_PREFIX,
  PINNED_LOCATION_LABEL,
} from '@/domain/places/placeLabels';

/** Translates the generated part of a stored label. Place names are returned unchanged. */
export function translatePlaceLabel(t: TFunction, label: string): string {
  if (label === CURRENT_LOCATION_LABEL) return t('places.currentLocation');
  if (label === PINNED_LOCATION_LABEL) return t('places.pinnedLocation');
  return label.startsWith(NEAR_LABEL_PREFIX)
    ? t('places.near', { name: label.slice(NEAR_LABEL_PREFIX.length) })
    : label;
}
