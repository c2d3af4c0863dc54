import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { FormField } from '@/components/ui/FormField';
import { formatRupees } from '@/domain/money/rupees';
import { QUICK_TOP_UP_AMOUNTS, type TopUpStatus } from '@/domain/money/wallet';

const QUICK_AMOUNT_OPTIONS = QUICK_TOP_UP_AMOUNTS.map((value) => ({ value, label: formatRupees(value) }));

const STATUS_BANNERS = {
  ready: { tone: 'neutral', messageKey: 'wallet.gatewayHint' },
  pending: { tone: 'info', messageKey: 'wallet.pendingMessage' },
  failed: { tone: 'danger', messageKey: 'wallet.retryHint' },
  offline: { tone: 'warning', messageKey: 'wallet.offline' },
  unavailable: { tone: 'warning', messageKey: 'wallet.unavailable' },
} as const;

interface TopUpFormProps {
  control: Control<{ amountText: string }>;
  amount: number | null;
  status: TopUpStatus;
  onAmountSelect: (amount: number) => void;
  onSubmit: () => void;
}

export function TopUpForm({
  control,
  amount,
  status,
  onAmountSelect,
  onSubmit,
}: TopUpFormProps): ReactElement {
  const { t } = useTranslation();
  const { tone, messageKey } = STATUS_BANNERS[status];

  return (
    <>
      <FormField
        control={control}
        name="amountText"
        label={t('wallet.amountLabel')}
        hint={t('wallet.amountHint')}
        prefix="₹"
        isLarge
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
      <ChoiceGroup
        isLabelHidden
        label={t('wallet.quickAmounts')}
        layout="segments"
        options={QUICK_AMOUNT_OPTIONS}
        value={amount}
        onChange={onAmountSelect}
      />
      <Banner
        tone={tone}
        title={status === 'pending' && amount !== null ? t('wallet.pendingTitle', { amount }) : undefined}
        message={t(messageKey)}
      />
    </>
  );
}
