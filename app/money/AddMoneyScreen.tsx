import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopUpForm } from '@/features/wallet/TopUpForm';
import { useAddMoney } from '@/hooks/money/useAddMoney';
import type { RootScreenProps } from '@/types/routes';

export function AddMoneyScreen({ route, navigation }: RootScreenProps<'AddMoney'>): ReactElement {
  const { t } = useTranslation();
  const { control, amount, balance, status, isSubmitting, setAmount, submitTopUp } = useAddMoney(
    route.params?.suggestedAmount,
  );
  const addLabel = amount === null ? t('wallet.addMoney') : t('wallet.addAmount', { amount });

  return (
    <Screen
      title={t('wallet.addMoney')}
      subtitle={balance === undefined ? undefined : t('wallet.currentBalance', { balance })}
      onBack={navigation.goBack}
      footer={
        <Button
          label={status === 'pending' ? t('wallet.reopenCheckout') : addLabel}
          isLoading={isSubmitting}
          isDisabled={status === 'offline' || status === 'unavailable'}
          onPress={submitTopUp}
        />
      }
      testID="add-money-screen"
    >
      <TopUpForm
        control={control}
        amount={amount}
        status={status}
        onAmountSelect={setAmount}
        onSubmit={submitTopUp}
      />
    </Screen>
  );
}
