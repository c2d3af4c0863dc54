import type { IconName } from '@/components/ui/Icon';
import type { PaymentMethod } from '@/domain/money/types';

export const PAYMENT_METHOD_ICONS: Record<PaymentMethod, IconName> = {
  cash: 'cash-outline',
  upi: 'phone-portrait-outline',
  wallet: 'wallet-outline',
};
