import type { User } from '@/domain/account/user';
import type { OperationResult } from '@/domain/api/operations';
import type { DriverProfile } from '@/domain/driver/driverProfile';
import type { Ride } from '@/domain/ride/ride';
import { baseApi } from '@/store/api/baseApi';
import { defineListener } from '@/store/api/defineListener';

export const sessionApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getServiceStatus: build.query<OperationResult<'getServiceStatus'>, void>({
      query: () => ({ operation: 'getServiceStatus', input: {} }),
    }),
    watchSyncState: build.query(
      defineListener<boolean>((backend, uid, observer) => backend.watchSyncState(uid, observer)),
    ),
    watchUser: build.query(
      defineListener<User | null>(
        (backend, uid, observer) => backend.watchDocument('users', uid, observer),
        'user',
      ),
    ),
    watchDriverProfile: build.query(
      defineListener<DriverProfile | null>(
        (backend, uid, observer) => backend.watchDocument('driverProfiles', uid, observer),
        'driverProfile',
      ),
    ),
    /** Only for the current ride, since it replaces the stored `ride` snapshot. */
    watchCurrentRide: build.query(
      defineListener<Ride | null>(
        (backend, rideId, observer) => backend.watchDocument('rides', rideId, observer),
        'ride',
      ),
    ),
  }),
});
