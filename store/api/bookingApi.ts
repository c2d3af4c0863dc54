import type { OperationInput, OperationResult } from '@/domain/api/operations';
import type { Point } from '@/domain/geo/point';
import type { Ping } from '@/domain/ride/ping';
import { queryLatestPing } from '@/services/backend/queries/pingQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineDocumentListener, defineListener } from '@/store/api/defineListener';

export const bookingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getNearbyDrivers: build.query<OperationResult<'getNearbyDrivers'>, Point>({
      query: (input) => ({ operation: 'getNearbyDrivers', input }),
    }),
    estimateFares: build.query<OperationResult<'estimateFares'>, OperationInput<'estimateFares'>>({
      query: (input) => ({ operation: 'estimateFares', input }),
      keepUnusedDataFor: 0,
    }),
    watchRideOtp: build.query(defineDocumentListener('rideOtps', 'rideOtp')),
    /** Its argument is `rideId/riderId`. */
    watchLatestPing: build.query(
      defineListener<Ping | null>((backend, key, { next, error }) => {
        const [rideId = '', riderId = ''] = key.split('/');
        return backend.watchQuery(queryLatestPing(rideId, riderId), {
          next: ([ping]) => next(ping ?? null),
          error,
        });
      }),
    ),
  }),
});
