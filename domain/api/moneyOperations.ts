import { object } from 'yup';

import { defineOperation } from '@/domain/api/defineOperation';
import { PAYMENT_METHODS } from '@/domain/money/types';
import { topUpAmountSchema } from '@/domain/money/wallet';
import {
  createEnumSchema,
  epochMsSchema,
  idSchema,
  optionalPointSchema,
  rideIdInputSchema,
} from '@/domain/validation';

export interface CheckoutResult {
  /** A page or `upi://` link to open. Absent when there is nothing to pay through the gateway. */
  gatewayCheckoutUrl?: string;
}

export const moneyOperations = {
  endRide: defineOperation(
    'signedIn',
    object({
      rideId: idSchema,
      endedAt: epochMsSchema.nullable().optional(),
      position: optionalPointSchema,
    }).exact(),
  ),
  confirmCashPayment: defineOperation('signedIn', rideIdInputSchema),
  /** The driver's "Not paid". */
  disputeCashPayment: defineOperation('signedIn', rideIdInputSchema),
  payRide: defineOperation(
    'signedIn',
    object({ rideId: idSchema, paymentMethod: createEnumSchema(PAYMENT_METHODS) }).exact(),
  ).withResult<CheckoutResult>(),
  createTopUp: defineOperation(
    'signedIn',
    object({ txnId: idSchema, amount: topUpAmountSchema }).exact(),
  ).withResult<CheckoutResult>(),
};
