import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import type { PaymentMethod } from '@/domain/money/types';

interface PaymentMethodListProps {
  method: PaymentMethod;
  balance: number | undefined;
  isUpiAvailable: boolean;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethodList({
  method,
  balance,
  isUpiAvailable,
  onChange,
}: PaymentMethodListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ChoiceGroup
      label={t('payment.methodLabel')}
      value={method}
      onChange={onChange}
      options={[
        {
          value: 'cash',
          icon: 'cash-outline',
          label: t('payment.methods.cash'),
          description: t('payment.cashHint'),
        },
        {
          value: 'upi',
          icon: 'phone-portrait-outline',
          label: t('payment.methods.upi'),
          description: t(isUpiAvailable ? 'payment.upiHint' : 'payment.unavailable'),
          isDisabled: !isUpiAvailable,
        },
        {
          value: 'wallet',
          icon: 'wallet-outline',
          label: t('payment.methods.wallet'),
          description: balance === undefined ? undefined : t('wallet.currentBalance', { balance }),
        },
      ]}
    />
  );
}
