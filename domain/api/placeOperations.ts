import { object } from 'yup';

import { defineOperation } from '@/domain/api/defineOperation';
import type { Place } from '@/domain/geo/point';
import { MAX_LABEL_LENGTH, optionalPointSchema, pointSchema, textSchema } from '@/domain/validation';

export interface PlaceSearchResult {
  places: (Place & { localityLabel: string })[];
  /** Attribution lines of the loaded data, which the Search screen shows. */
  credits: string[];
}

export interface PointDescription {
  /** "Near …", with the closest well-known place. */
  label: string;
  localityLabel: string;
}

export const placeOperations = {
  searchPlaces: defineOperation(
    'signedIn',
    object({ query: textSchema.max(MAX_LABEL_LENGTH).required(), biasPoint: optionalPointSchema }).exact(),
  ).withResult<PlaceSearchResult>(),
  reverseGeocodePoint: defineOperation('signedIn', pointSchema).withResult<PointDescription>(),
};
