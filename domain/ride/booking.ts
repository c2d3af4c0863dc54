import type { PaymentMethod } from '@/domain/money/types';
import { normalizeLine } from '@/domain/normalizeText';
import { MAX_PICKUP_NOTE_LENGTH, type Ride } from '@/domain/ride/ride';
import { createNormalizedSchema } from '@/domain/validation';

/** The time that a matching task has to run before the app takes over. */
const TASK_GRACE_PERIOD_MS = 2_000;
const OVERDUE_RETRY_INTERVAL_MS = 3_000;
/** A step that finds no candidate changes nothing, so the app cannot tell whether it ran. */
const IDLE_SEARCH_INTERVAL_MS = 10_000;

export const pickupNoteSchema = createNormalizedSchema(normalizeLine)
  .max(MAX_PICKUP_NOTE_LENGTH, 'booking.note.tooLong')
  .defined();

interface PaymentConditions {
  preferredMethod: PaymentMethod;
  isGatewayAvailable: boolean;
  /** Undefined while loading, as is `fare`. */
  walletBalance: number | undefined;
  fare: number | undefined;
}

export interface PaymentChoice {
  method: PaymentMethod;
  isEnabled: Record<PaymentMethod, boolean>;
}

/** Falls back to cash when `preferredMethod` is known to be unusable. */
export function resolvePaymentChoice(conditions: PaymentConditions): PaymentChoice {
  const { preferredMethod, isGatewayAvailable, walletBalance, fare } = conditions;
  const isLoading = walletBalance === undefined || fare === undefined;
  const isEnabled = {
    cash: true,
    upi: isGatewayAvailable,
    wallet: isLoading ? preferredMethod === 'wallet' : walletBalance >= fare,
  };
  return { method: isEnabled[preferredMethod] ? preferredMethod : 'cash', isEnabled };
}

/** Returns when the app calls `advanceSearch`. `checkedAt` is its last call or the ride's last change. */
export function getNextSearchCheckAt(
  { offerExpiresAt, deadlineAt }: Pick<Ride, 'offerExpiresAt' | 'deadlineAt'>,
  checkedAt: number,
): number {
  const overdueAt = (offerExpiresAt ?? deadlineAt ?? Infinity) + TASK_GRACE_PERIOD_MS;
  const idleCheckAt = offerExpiresAt === null ? checkedAt + IDLE_SEARCH_INTERVAL_MS : Infinity;
  return Math.max(Math.min(overdueAt, idleCheckAt), checkedAt + OVERDUE_RETRY_INTERVAL_MS);
}

export function isFreeRiderCancellation({ cancelledBy, cancelFee }: Ride): boolean {
  return cancelledBy === 'rider' && cancelFee === 0;
}
