import { listOpenAmounts, type OpenAmount } from '@/domain/account/openAmounts';
import type { User } from '@/domain/account/user';
import type { UserChanges } from '@/services/backend/writes/userWrites';
import { baseApi } from '@/store/api/baseApi';

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Resolves to a data URI, or to null if the photo has been replaced or deleted. */
    getDriverPhoto: build.query<string | null, string>({
      query: (photoId) => async (backend) => {
        const photo = await backend.fetchDocument('driverPhotos', photoId);
        return photo && `data:image/jpeg;base64,${photo.jpegBase64}`;
      },
    }),
    getOpenAmounts: build.query<OpenAmount[], Pick<User, 'id' | 'unpaidRideIds' | 'cancelFeesDue'>>({
      query:
        ({ id, unpaidRideIds, cancelFeesDue }) =>
        async (backend) => {
          const [wallet, driverBalance, ...unpaidRides] = await Promise.all([
            backend.fetchDocument('wallets', id),
            backend.fetchDocument('driverBalances', id),
            ...unpaidRideIds.map((rideId) => backend.fetchDocument('rides', rideId)),
          ]);
          return listOpenAmounts({
            walletBalance: wallet?.balance ?? 0,
            unpaidAmounts: unpaidRides.map((ride) => ({ amount: ride?.amountDue ?? 0 })),
            cancelFeesDue,
            owedAmount: driverBalance?.owedAmount ?? 0,
          });
        },
      keepUnusedDataFor: 0,
    }),
    updateUser: build.mutation<null, { uid: string; changes: UserChanges }>({
      query:
        ({ uid, changes }) =>
        (backend) =>
          backend.updateUser(uid, changes),
    }),
  }),
});
