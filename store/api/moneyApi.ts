import type { Wallet } from '@/domain/money/types';
import { baseApi } from '@/store/api/baseApi';
import { defineListener } from '@/store/api/defineListener';

export const moneyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchWallet: build.query(
      defineListener<Wallet | null>(
        (backend, uid, observer) => backend.watchDocument('wallets', uid, observer),
        'wallet',
      ),
    ),
  }),
});
