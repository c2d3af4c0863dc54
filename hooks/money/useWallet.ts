import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import type { WalletTxn } from '@/domain/money/types';
import { useIsPaymentAvailable } from '@/hooks/money/useIsPaymentAvailable';
import { useWalletBalance } from '@/hooks/money/useWalletBalance';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { useAppSelector } from '@/hooks/useStore';
import { queryWalletTxns } from '@/services/backend/queries/moneyQueries';
import { moneyApi } from '@/store/api/moneyApi';
import { selectUid } from '@/store/slices/sessionSlice';

interface WalletModel {
  balance: number | undefined;
  isPaymentAvailable: boolean;
  statement: PagedQuery<WalletTxn>;
  openAddMoney: () => void;
  openReceipt: (rideId: string) => void;
}

export function useWallet(): WalletModel {
  const navigation = useNavigation();
  const uid = useAppSelector(selectUid);
  const { data: firstPage } = moneyApi.useWatchWalletTxnsQuery(uid ?? skipToken);

  return {
    balance: useWalletBalance(),
    isPaymentAvailable: useIsPaymentAvailable(),
    statement: usePagedQuery(queryWalletTxns(uid ?? ''), firstPage),
    openAddMoney: () => navigation.navigate('AddMoney'),
    openReceipt: (rideId) => navigation.navigate('Receipt', { rideId }),
  };
}
