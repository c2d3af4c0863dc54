import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { formatRupees } from '@/domain/money/rupees';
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
      layout="tiles"
      value={method}
      onChange={onChange}
      options={[
        {
          value: 'cash',
          icon: 'cash-outline',
          label: t('payment.methods.cash'),
        },
        {
          value: 'upi',
          icon: 'phone-portrait-outline',
          label: t('payment.methods.upi'),
          description: isUpiAvailable ? undefined : t('payment.unavailable'),
          isDisabled: !isUpiAvailable,
        },
        {
          value: 'wallet',
          icon: 'wallet-outline',
          label: t('payment.methods.wallet'),
          description: balance === undefined ? undefined : formatRupees(balance),
        },
      ]}
    />
  );
}
