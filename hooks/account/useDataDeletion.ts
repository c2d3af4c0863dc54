import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDeletionDueTime } from '@/domain/account/deletion';
import type { OpenAmount } from '@/domain/account/openAmounts';
import type { User } from '@/domain/account/user';
import { useCommand } from '@/hooks/useCommand';
import { useServerTime } from '@/hooks/useServerTime';
import { showToast } from '@/services/toast';
import { accountApi } from '@/store/api/accountApi';

interface DataDeletionModel {
  isPending: boolean;
  dueTime: number;
  money: { openAmounts: OpenAmount[] | undefined; isError: boolean; onRetry: () => void };
  confirmation: { isVisible: boolean; isRequesting: boolean; onConfirm: () => void; onClose: () => void };
  onRequest: () => void;
  onWithdraw: () => void;
  isWithdrawing: boolean;
}

export function useDataDeletion({
  id,
  unpaidRideIds,
  cancelFeesDue,
  deletionRequestedAt,
}: User): DataDeletionModel {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerTime(millisecondsInMinute);
  const request = useCommand('requestDataDeletion');
  const withdrawal = useCommand('withdrawDataDeletion');
  const amounts = accountApi.useGetOpenAmountsQuery(
    { id, unpaidRideIds, cancelFeesDue },
    { refetchOnReconnect: true },
  );
  const [isConfirming, setIsConfirming] = useState(false);

  async function requestDeletion(): Promise<void> {
    if (!(await request.run({})).error) setIsConfirming(false);
  }

  async function withdrawDeletion(): Promise<void> {
    if ((await withdrawal.run({})).error) return;
    showToast('success', t('deletion.withdrawn'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    isPending: Boolean(deletionRequestedAt),
    dueTime: getDeletionDueTime(deletionRequestedAt ?? now),
    money: { openAmounts: amounts.data, isError: amounts.isError, onRetry: () => void amounts.refetch() },
    confirmation: {
      isVisible: isConfirming,
      isRequesting: request.isPending,
      onConfirm: () => void requestDeletion(),
      onClose: () => setIsConfirming(false),
    },
    onRequest: () => setIsConfirming(true),
    onWithdraw: () => void withdrawDeletion(),
    isWithdrawing: withdrawal.isPending,
  };
}
