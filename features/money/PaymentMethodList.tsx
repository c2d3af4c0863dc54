import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { formatRupees } from '@/domain/money/rupees';
import type { PaymentMethod } from '@/domain/money/types';
import { PAYMENT_METHOD_ICONS } from '@/features/money/paymentMethodIcons';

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
          icon: PAYMENT_METHOD_ICONS.cash,
          label: t('payment.methods.cash'),
        },
        {
          value: 'upi',
          icon: PAYMENT_METHOD_ICONS.upi,
          label: t('payment.methods.upi'),
          description: isUpiAvailable ? undefined : t('payment.unavailable'),
          isDisabled: !isUpiAvailable,
        },
        {
          value: 'wallet',
          icon: PAYMENT_METHOD_ICONS.wallet,
          label: t('payment.methods.wallet'),
          description: balance === undefined ? undefined : formatRupees(balance),
        },
      ]}
    />
  );
}
