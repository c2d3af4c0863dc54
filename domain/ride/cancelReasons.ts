import type { Role } from '@/domain/account/user';

export const MAX_CANCEL_REASON_LENGTH = 200;

export const RIDER_CANCEL_REASONS = [
  'plans_changed',
  'wait_too_long',
  'driver_not_moving',
  'driver_asked_to_cancel',
  'driver_asked_extra_fare',
  'wrong_pickup',
  'other',
] as const;

export const DRIVER_CANCEL_REASONS = [
  'rider_not_at_pickup',
  'rider_asked_to_cancel',
  'pickup_unreachable',
  'vehicle_problem',
  'otp_locked',
  'other',
] as const;

export type RiderCancelReason = (typeof RIDER_CANCEL_REASONS)[number];
export type DriverCancelReason = (typeof DRIVER_CANCEL_REASONS)[number];
export type SystemCancelReason = 'pickup_timeout' | 'operator';
export type CancelReason = RiderCancelReason | DriverCancelReason | SystemCancelReason;

/** Maps text that is not one of the role's reasons to `other`, so that the other party never sees free text. */
export function parseCancelReason(role: Role, text: string): CancelReason {
  const reasons = role === 'rider' ? RIDER_CANCEL_REASONS : DRIVER_CANCEL_REASONS;
  return reasons.find((reason) => reason === text) ?? 'other';
}
