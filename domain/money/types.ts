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
