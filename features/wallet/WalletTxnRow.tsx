import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatRupees } from '@/domain/money/rupees';
import type { WalletTxn } from '@/domain/money/types';
import { getSignedAmount } from '@/domain/money/wallet';
import { formatDateTime } from '@/locales/formatDate';

const TYPE_ICONS = { topup: 'add', ride_payment: 'receipt-outline', refund: 'return-down-back' } as const;
const STATUS_TONES = { pending: 'warning', failed: 'danger' } as const;

interface WalletTxnRowProps {
  txn: WalletTxn;
  onOpenReceipt: (rideId: string) => void;
}

export function WalletTxnRow({ txn, onOpenReceipt }: WalletTxnRowProps): ReactElement {
  const { t } = useTranslation();
  const { type, status, amount, rideId } = txn;
  const isCredit = status === 'success' && getSignedAmount(txn) > 0;
  const tone = isCredit ? 'success' : 'neutral';

  return (
    <ListRow
      icon={TYPE_ICONS[type]}
      tone={tone}
      title={t(`wallet.types.${type}`)}
      subtitle={formatDateTime(t, txn.createdAt)}
      onPress={rideId ? () => onOpenReceipt(rideId) : undefined}
      testID="wallet-txn"
      trailing={
        status === 'success' ? (
          <Text variant="bodyStrong" tone={tone} isTabular>
            {isCredit ? t('wallet.credit', { amount }) : formatRupees(-amount)}
          </Text>
        ) : (
          <>
            <Text tone="muted" isTabular>
              {formatRupees(amount)}
            </Text>
            <Text variant="label" tone={STATUS_TONES[status]}>
              {t(`wallet.statuses.${status}`)}
            </Text>
          </>
        )
      }
    />
  );
}
