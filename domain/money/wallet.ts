import { object, string } from 'yup';

import { PAISE_PER_RUPEE, parseRupees } from '@/domain/money/rupees';
import type { WalletTxn } from '@/domain/money/types';
import { createIntegerSchema } from '@/domain/validation';

export const MIN_TOP_UP_AMOUNT = 10 * PAISE_PER_RUPEE;
export const MAX_TOP_UP_AMOUNT = 10_000 * PAISE_PER_RUPEE;
export const QUICK_TOP_UP_AMOUNTS = [100, 200, 500, 1000].map((rupees) => rupees * PAISE_PER_RUPEE);

/** The state of the Add money form. */
export type TopUpStatus = 'ready' | 'pending' | 'failed' | 'offline' | 'unavailable';

export const topUpAmountSchema = createIntegerSchema(MIN_TOP_UP_AMOUNT, MAX_TOP_UP_AMOUNT);

export const topUpFormSchema = object({
  amountText: string()
    .defined()
    .test((text, { createError }) => {
      const amount = parseRupees(text);
      const message = amount === null ? 'wallet.amountInvalid' : 'wallet.amountOutOfRange';
      return topUpAmountSchema.isValidSync(amount) || createError({ message });
    }),
});

export function getSignedAmount({ type, amount }: Pick<WalletTxn, 'type' | 'amount'>): number {
  return type === 'ride_payment' ? -amount : amount;
}

/** Returns the smallest valid multiple of ₹10 that raises `balance` to `requiredAmount`. */
export function suggestTopUpAmount(balance: number, requiredAmount: number): number {
  const amount = Math.ceil((requiredAmount - balance) / MIN_TOP_UP_AMOUNT) * MIN_TOP_UP_AMOUNT;
  return Math.min(Math.max(amount, MIN_TOP_UP_AMOUNT), MAX_TOP_UP_AMOUNT);
}
