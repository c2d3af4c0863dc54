import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { BalanceCard } from '@/features/wallet/BalanceCard';
import { WalletTxnRow } from '@/features/wallet/WalletTxnRow';
import { useWallet } from '@/hooks/money/useWallet';

/** A tab for riders, and the `DriverWallet` stack route for drivers. */
export function WalletScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStackRoute = useRoute().name === 'DriverWallet';
  const { balance, isPaymentAvailable, statement, openAddMoney, openReceipt } = useWallet();

  return (
    <Screen
      title={t('wallet.title')}
      onBack={isStackRoute ? navigation.goBack : undefined}
      isScrollable={false}
      testID="wallet-screen"
    >
      <PagedList
        {...statement}
        header={
          <>
            <BalanceCard
              balance={balance}
              isError={statement.isError}
              isPaymentAvailable={isPaymentAvailable}
              onAddMoney={openAddMoney}
            />
            <Section title={t('wallet.transactions')} />
          </>
        }
        renderItem={({ item }) => <WalletTxnRow txn={item} onOpenReceipt={openReceipt} />}
        emptyState={{
          illustration: 'wallet',
          title: t('wallet.emptyTitle'),
          message: t('wallet.emptyMessage'),
          isCompact: true,
        }}
      />
    </Screen>
  );
}
