import type { DriverBalance, LedgerEntry } from '@/domain/money/ledger';
import type { Wallet, WalletTxn } from '@/domain/money/types';
import {
  queryLedgerEntries,
  queryUnconfirmedCash,
  queryWalletTxns,
} from '@/services/backend/queries/moneyQueries';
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
    watchWalletTxn: build.query(
      defineListener<WalletTxn | null>((backend, txnId, observer) =>
        backend.watchDocument('walletTxns', txnId, observer),
      ),
    ),
    watchWalletTxns: build.query(
      defineListener<WalletTxn[]>(
        (backend, uid, observer) => backend.watchQuery(queryWalletTxns(uid), observer),
        'walletTxns',
      ),
    ),
    watchDriverBalance: build.query(
      defineListener<DriverBalance | null>(
        (backend, uid, observer) => backend.watchDocument('driverBalances', uid, observer),
        'driverBalance',
      ),
    ),
    watchLedgerEntries: build.query(
      defineListener<LedgerEntry[]>(
        (backend, uid, observer) => backend.watchQuery(queryLedgerEntries(uid), observer),
        'driverLedger',
      ),
    ),
    watchUnconfirmedCash: build.query(
      defineListener<LedgerEntry[]>((backend, uid, observer) =>
        backend.watchQuery(queryUnconfirmedCash(uid), observer),
      ),
    ),
  }),
});
