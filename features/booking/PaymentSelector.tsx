import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { formatRupees } from '@/domain/money/rupees';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/money/types';
import type { PaymentChoice } from '@/domain/ride/booking';
import { PAYMENT_METHOD_ICONS } from '@/features/money/paymentMethodIcons';

interface PaymentSelectorProps {
  payment: PaymentChoice;
  walletBalance: number | undefined;
  onChoose: (paymentMethod: PaymentMethod) => void;
}

export function PaymentSelector({ payment, walletBalance, onChoose }: PaymentSelectorProps): ReactElement {
  const { t } = useTranslation();
  const options = PAYMENT_METHODS.map((method) => {
    const option = {
      value: method,
      label: t(`payment.methods.${method}`),
      isDisabled: !payment.isEnabled[method],
    };
    // "Unavailable" leaves no room for an icon on a narrow screen.
    if (method === 'upi' && option.isDisabled)
      return { ...option, description: t('booking.payment.unavailable') };
    const hasBalance = method === 'wallet' && walletBalance !== undefined;
    return {
      ...option,
      icon: PAYMENT_METHOD_ICONS[method],
      description: hasBalance ? formatRupees(walletBalance) : undefined,
    };
  });

  return (
    <ChoiceGroup
      layout="segments"
      label={t('booking.payment.label')}
      isLabelHidden
      options={options}
      value={payment.method}
      onChange={onChoose}
    />
  );
}
