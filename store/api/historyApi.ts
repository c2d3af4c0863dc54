import type { Ride } from '@/domain/ride/ride';
import { queryRideHistory } from '@/services/backend/queries/historyQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineListener } from '@/store/api/defineListener';
import { ridesReceived } from '@/store/slices/rideHistorySlice';

export const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchPastRide: build.query(
      defineListener<Ride | null>((backend, rideId, observer) =>
        backend.watchDocument('rides', rideId, observer),
      ),
    ),
    watchRideHistory: build.query(
      defineListener<Ride[]>(
        (backend, uid, observer) => backend.watchQuery(queryRideHistory(uid), observer),
        (riderId, rides) => ridesReceived({ riderId, rides }),
      ),
    ),
  }),
});
