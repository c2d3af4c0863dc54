import type { OperationInput, OperationResult } from '@/domain/api/operations';
import type { Point } from '@/domain/geo/point';
import {
  sortSavedPlaces,
  type DescribedPlace,
  type SavedPlace,
  type SavedPlaceKey,
} from '@/domain/places/userPlaces';
import { queryRecentPlaces, querySavedPlaces } from '@/services/backend/queries/placeQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineListener, defineQueryListener } from '@/store/api/defineListener';

export const placesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchPlaces: build.query<
      OperationResult<'searchPlaces'> & { query: string },
      OperationInput<'searchPlaces'>
    >({
      query: (input) => ({ operation: 'searchPlaces', input }),
      transformResponse: (result: OperationResult<'searchPlaces'>, _meta, { query }) => ({
        ...result,
        query,
      }),
    }),
    reverseGeocodePoint: build.query<OperationResult<'reverseGeocodePoint'>, Point>({
      query: ({ lat, lng }) => ({ operation: 'reverseGeocodePoint', input: { lat, lng } }),
    }),
    watchRecentPlaces: build.query(defineQueryListener(queryRecentPlaces, 'recentPlaces')),
    watchSavedPlaces: build.query(
      defineListener<SavedPlace[]>(
        (backend, uid, { next, error }) =>
          backend.watchQuery(querySavedPlaces(uid), {
            next: (places) => next(sortSavedPlaces(places)),
            error,
          }),
        'savedPlaces',
      ),
    ),
    setRecentPlace: build.mutation<null, { userId: string; place: DescribedPlace; replacedId?: string }>({
      query:
        ({ userId, place, replacedId }) =>
        (backend) =>
          backend.setRecentPlace(userId, place, replacedId),
    }),
    setSavedPlace: build.mutation<null, { userId: string; key: SavedPlaceKey; place: DescribedPlace }>({
      query:
        ({ userId, key, place }) =>
        (backend) =>
          backend.setSavedPlace(userId, key, place),
    }),
    deleteSavedPlace: build.mutation<null, SavedPlace>({
      query:
        ({ userId, slot }) =>
        (backend) =>
          backend.deleteSavedPlace(userId, slot),
    }),
  }),
});
