import { queryRideHistory } from '@/services/backend/queries/historyQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineDocumentListener, defineQueryListener } from '@/store/api/defineListener';
import { ridesReceived } from '@/store/slices/rideHistorySlice';

export const historyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchPastRide: build.query(defineDocumentListener('rides')),
    watchRideHistory: build.query(
      defineQueryListener(queryRideHistory, (riderId, rides) => ridesReceived({ riderId, rides })),
    ),
  }),
});
