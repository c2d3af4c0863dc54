import { number, object } from 'yup';

import { PAISE_PER_RUPEE, parseRupees } from '@/domain/money/rupees';
import type { WalletTxn } from '@/domain/money/types';

export const MIN_TOP_UP_AMOUNT = 10 * PAISE_PER_RUPEE;
export const MAX_TOP_UP_AMOUNT = 10_000 * PAISE_PER_RUPEE;
export const QUICK_TOP_UP_AMOUNTS = [100, 200, 500, 1000].map((rupees) => rupees * PAISE_PER_RUPEE);

export const topUpAmountSchema = number()
  .typeError('wallet.amountInvalid')
  .integer('wallet.amountInvalid')
  .min(MIN_TOP_UP_AMOUNT, 'wallet.amountOutOfRange')
  .max(MAX_TOP_UP_AMOUNT, 'wallet.amountOutOfRange')
  .required('wallet.amountInvalid');

/** Casts typed rupees to paise. */
export const topUpFormSchema = object({
  amount: topUpAmountSchema.transform((_cast: unknown, text: string) => parseRupees(text) ?? NaN),
});

export function getSignedAmount({ type, amount }: Pick<WalletTxn, 'type' | 'amount'>): number {
  return type === 'ride_payment' ? -amount : amount;
}

/** Returns the smallest valid multiple of ₹10 that raises `balance` to `requiredAmount`. */
export function suggestTopUpAmount(balance: number, requiredAmount: number): number {
  const amount = Math.ceil((requiredAmount - balance) / MIN_TOP_UP_AMOUNT) * MIN_TOP_UP_AMOUNT;
  return Math.min(Math.max(amount, MIN_TOP_UP_AMOUNT), MAX_TOP_UP_AMOUNT);
}
