import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';

import type { WalletTxn } from '@/domain/money/types';
import { useIsPaymentAvailable } from '@/hooks/money/useIsPaymentAvailable';
import { useStatement, type Statement } from '@/hooks/money/useStatement';
import { useWalletBalance } from '@/hooks/money/useWalletBalance';
import { useAppSelector } from '@/hooks/useStore';
import { queryWalletTxns } from '@/services/backend/queries/moneyQueries';
import { moneyApi } from '@/store/api/moneyApi';
import { selectUid } from '@/store/slices/sessionSlice';

interface WalletModel {
  balance: number | undefined;
  isPaymentAvailable: boolean;
  statement: Statement<WalletTxn>;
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
    statement: useStatement(queryWalletTxns(uid ?? ''), firstPage),
    openAddMoney: () => navigation.navigate('AddMoney'),
    openReceipt: (rideId) => navigation.navigate('Receipt', { rideId }),
  };
}
