/** Maps each refusal, in alphabetical order, to its callable status. `errors` in locales/ holds the text. */
export const ERROR_STATUSES = {
  account_deleted: 'failed-precondition',
  already_rated: 'failed-precondition',
  call_failed: 'unavailable',
  call_unavailable: 'failed-precondition',
  cancel_fee_not_accepted: 'failed-precondition',
  cash_not_due: 'failed-precondition',
  code_expired: 'failed-precondition',
  code_locked: 'failed-precondition',
  deletion_pending: 'failed-precondition',
  driver_not_approved: 'permission-denied',
  fare_changed: 'failed-precondition',
  fee_being_paid: 'failed-precondition',
  fee_not_due: 'failed-precondition',
  forbidden: 'permission-denied',
  insufficient_balance: 'failed-precondition',
  invalid_code: 'invalid-argument',
  invalid_input: 'invalid-argument',
  invalid_otp: 'invalid-argument',
  invalid_ride_status: 'failed-precondition',
  not_found: 'not-found',
  offer_unavailable: 'failed-precondition',
  otp_locked: 'failed-precondition',
  outside_service_area: 'out-of-range',
  payment_gateway_failed: 'unavailable',
  payment_unavailable: 'failed-precondition',
  payout_already_recorded: 'already-exists',
  payout_too_large: 'failed-precondition',
  profile_required: 'failed-precondition',
  rate_limited: 'resource-exhausted',
  refund_too_large: 'failed-precondition',
  registration_taken: 'already-exists',
  request_conflict: 'already-exists',
  ride_already_paid: 'failed-precondition',
  ride_in_progress: 'failed-precondition',
  ride_not_disputed: 'failed-precondition',
  rider_balance_too_low: 'failed-precondition',
  server_busy: 'unavailable',
  sms_failed: 'unavailable',
  trip_too_long: 'out-of-range',
  trip_too_short: 'out-of-range',
  unauthenticated: 'unauthenticated',
  unknown_operation: 'invalid-argument',
  unpaid_ride: 'failed-precondition',
  vehicle_changed: 'failed-precondition',
  vehicle_in_use: 'failed-precondition',
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type ErrorParams = Record<string, string | number>;

/** A refusal. `message` is for logs; the app translates `code` with `params`. */
export class OperationError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly params: ErrorParams = {},
  ) {
    super(message);
    this.name = 'OperationError';
  }
}

/** A failure as the app sees it. */
export interface ApiError {
  code: ErrorCode | 'network' | 'unexpected';
  params: ErrorParams;
}

/** True if the request may have taken effect, so that a retry must repeat its ids. */
export function isOutcomeUnknown({ code }: ApiError): boolean {
  return code === 'network' || code === 'server_busy' || code === 'unexpected';
}
