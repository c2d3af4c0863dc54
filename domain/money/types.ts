import type { VehicleType } from '@/domain/account/vehicle';

// Every amount is an integer number of paise.

export const PAYMENT_METHODS = ['cash', 'upi', 'wallet'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];
export type PaymentStatus = 'unpaid' | 'pending' | 'paid' | 'failed';

export interface FareRule {
  vehicleType: VehicleType;
  baseFare: number;
  perKm: number;
  perMin: number;
  minFare: number;
  cancelFee: number;
}

export interface FareLineItem {
  kind: 'base' | 'distance' | 'time' | 'minimum' | 'rounding' | 'cap_discount' | 'cancel_fee';
  amount: number;
}

export interface CancelFeeDue {
  /** The cancelled ride. */
  rideId: string;
  amount: number;
}

export interface Wallet {
  id: string;
  userId: string;
  balance: number;
}

export interface WalletTxn {
  id: string;
  userId: string;
  type: 'topup' | 'ride_payment' | 'refund';
  /** Positive; `type` gives the direction. */
  amount: number;
  status: 'pending' | 'success' | 'failed';
  /** The paymentOrders document through which the money arrives. */
  orderId: string | null;
  gatewayOrderId: string | null;
  rideId: string | null;
  createdAt: number;
}

/** One attempt to collect money through the payment gateway. */
export type PaymentOrder = {
  id: string;
  userId: string;
  amount: number;
  /** `success` means that the money was received, and is the only final status. */
  status: 'pending' | 'success' | 'failed' | 'expired';
  gatewayOrderId: string | null;
  checkoutUrl: string | null;
  createdAt: number;
  expiresAt: number;
  receivedAt: number | null;
} & OrderTarget;

/** An order pays for either a ride or a top-up. */
export type OrderTarget = { rideId: string; txnId: null } | { rideId: null; txnId: string };

/** The fields of a ride that the money transactions write. */
export interface RidePayment {
  paymentMethod: PaymentMethod;
  bookedPaymentMethod: PaymentMethod;
  /** `pending` while a UPI order is open, or the rider has reported cash that the driver has not confirmed. */
  paymentStatus: PaymentStatus;
  /** The latest UPI order. */
  paymentOrderId: string | null;
  paidAt: number | null;
  /** When unconfirmed cash counts as paid. */
  cashDeadlineAt: number | null;
  /** When the driver answered "Not paid"; null again once the ride is paid. */
  disputedAt: number | null;
  /** Fees for earlier cancellations that are reserved to this ride. */
  carriedCancelFees: CancelFeeDue[];
  /** The fee charged for cancelling this ride. */
  cancelFee: number;
  cancelFeeStatus: 'due' | 'paid' | 'waived' | null;
  cancelFeeRecipient: 'driver' | 'operator' | null;
  /** The later ride whose payment included cancelFee. */
  cancelFeePaymentRideId: string | null;
  /** The part of amountDue that the operator has returned to the rider's wallet. */
  refundedAmount: number;
}
