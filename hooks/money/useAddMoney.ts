import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';

import { isOutcomeUnknown } from '@/domain/api/errors';
import { PAISE_PER_RUPEE, parseRupees } from '@/domain/money/rupees';
import { topUpAmountSchema, topUpFormSchema, type TopUpStatus } from '@/domain/money/wallet';
import { useIsPaymentAvailable } from '@/hooks/money/useIsPaymentAvailable';
import { useOpenCheckout } from '@/hooks/money/useOpenCheckout';
import { useWalletBalance } from '@/hooks/money/useWalletBalance';
import { useCommand } from '@/hooks/useCommand';
import { useIsConnected } from '@/hooks/useSession';
import { useAppDispatch } from '@/hooks/useStore';
import { moneyApi } from '@/store/api/moneyApi';
import { topUpStarted } from '@/store/slices/topUpSlice';

interface TopUpAttempt {
  txnId: string;
  amount: number;
  /** False while the server may not have stored the transaction, when a listener would be denied. */
  isStored: boolean;
}

interface AddMoneyModel {
  control: Control<{ amountText: string }>;
  /** The typed amount in paise, or null unless it is valid. */
  amount: number | null;
  balance: number | undefined;
  status: TopUpStatus;
  isSubmitting: boolean;
  setAmount: (amount: number) => void;
  submitTopUp: () => void;
}

function formatAmountText(amount: number | undefined): string {
  return amount ? String(amount / PAISE_PER_RUPEE) : '';
}

export function useAddMoney(suggestedAmount: number | undefined): AddMoneyModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const isPaymentAvailable = useIsPaymentAvailable();
  const openCheckout = useOpenCheckout();
  const createTopUp = useCommand('createTopUp');
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(topUpFormSchema),
    defaultValues: { amountText: formatAmountText(suggestedAmount) },
  });
  const typedAmount = parseRupees(useWatch({ control, name: 'amountText' }));
  const amount = topUpAmountSchema.isValidSync(typedAmount) ? typedAmount : null;

  const [attempt, setAttempt] = useState<TopUpAttempt | null>(null);
  const txn = moneyApi.useWatchWalletTxnQuery(attempt?.isStored ? attempt.txnId : skipToken).currentData
    ?.value;
  const txnStatus = txn?.status;
  // Submitting the same amount again repeats the command, so it cannot open a second order.
  const openAttempt = attempt?.amount === amount && txnStatus !== 'failed' ? attempt : null;

  useEffect(() => {
    if (txnStatus === 'success') navigation.goBack();
  }, [txnStatus, navigation]);

  async function startTopUp(): Promise<void> {
    if (amount === null) return;
    const input = { txnId: openAttempt?.txnId ?? randomUUID(), amount };
    const { result, error } = await createTopUp.run(input);
    if (result) setAttempt({ ...input, isStored: true });
    else setAttempt(isOutcomeUnknown(error) ? (openAttempt ?? { ...input, isStored: false }) : null);
    if (result) dispatch(topUpStarted(input.txnId));
    if (result?.gatewayCheckoutUrl) openCheckout(result.gatewayCheckoutUrl);
  }

  function getStatus(): TopUpStatus {
    if (!isPaymentAvailable) return 'unavailable';
    if (!isConnected) return 'offline';
    if (txnStatus === 'failed') return 'failed';
    return openAttempt?.isStored ? 'pending' : 'ready';
  }

  return {
    control,
    amount,
    balance: useWalletBalance(),
    status: getStatus(),
    isSubmitting: createTopUp.isPending,
    setAmount: (value) => setValue('amountText', formatAmountText(value), { shouldValidate: true }),
    submitTopUp: () => void handleSubmit(startTopUp)(),
  };
}
