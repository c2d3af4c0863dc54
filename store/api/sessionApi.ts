import type { OperationResult } from '@/domain/api/operations';
import { baseApi } from '@/store/api/baseApi';
import { defineDocumentListener, defineListener } from '@/store/api/defineListener';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getServiceStatus: build.query<OperationResult<'getServiceStatus'>, void>({
      query: () => ({ operation: 'getServiceStatus', input: {} }),
    }),
    watchSyncState: build.query(
      defineListener<boolean>((backend, uid, observer) => backend.watchSyncState(uid, observer)),
    ),
    watchUser: build.query(defineDocumentListener('users', 'user')),
    watchDriverProfile: build.query(defineDocumentListener('driverProfiles', 'driverProfile')),
    /** Only for the current ride, since it replaces the stored `ride` snapshot. */
    watchCurrentRide: build.query(defineDocumentListener('rides', 'ride')),
  }),
});
