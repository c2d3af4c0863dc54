import type { CancelFeeDue } from '@/domain/money/types';
import { sumAmounts } from '@/domain/money/rupees';

/** Money that an account holds or owes, as a positive amount. */
export interface OpenAmount {
  kind: 'walletBalance' | 'unpaidRides' | 'cancelFees' | 'owedToDriver' | 'owedByDriver';
  amount: number;
}

interface AccountBalances {
  walletBalance: number;
  unpaidAmounts: { amount: number }[];
  cancelFeesDue: CancelFeeDue[];
  /** Negative when the driver owes the operator. */
  owedAmount: number;
}

export function listOpenAmounts({
  walletBalance,
  unpaidAmounts,
  cancelFeesDue,
  owedAmount,
}: AccountBalances): OpenAmount[] {
  const amounts: OpenAmount[] = [
    { kind: 'walletBalance', amount: walletBalance },
    { kind: 'unpaidRides', amount: sumAmounts(unpaidAmounts) },
    { kind: 'cancelFees', amount: sumAmounts(cancelFeesDue) },
    { kind: 'owedToDriver', amount: owedAmount },
    { kind: 'owedByDriver', amount: -owedAmount },
  ];
  return amounts.filter(({ amount }) => amount > 0);
}
