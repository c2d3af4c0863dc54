import {
  queryLedgerEntries,
  queryUnconfirmedCash,
  queryWalletTxns,
} from '@/services/backend/queries/moneyQueries';
import { baseApi } from '@/store/api/baseApi';
import { defineDocumentListener, defineQueryListener } from '@/store/api/defineListener';

export const moneyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    watchWallet: build.query(defineDocumentListener('wallets', 'wallet')),
    watchWalletTxn: build.query(defineDocumentListener('walletTxns')),
    watchWalletTxns: build.query(defineQueryListener(queryWalletTxns, 'walletTxns')),
    watchDriverBalance: build.query(defineDocumentListener('driverBalances', 'driverBalance')),
    watchLedgerEntries: build.query(defineQueryListener(queryLedgerEntries, 'driverLedger')),
    watchUnconfirmedCash: build.query(defineQueryListener(queryUnconfirmedCash)),
  }),
});
