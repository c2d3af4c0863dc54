import type { ApiError } from '@/domain/api/errors';

export const errors = {
  deletion_pending: 'Your data is being deleted, so you cannot start a new ride.',
  driver_not_approved: 'Your driver account is not approved to take rides.',
  fare_changed: 'The fare is now {{fare, rupees}}. Check it and book again.',
  forbidden: 'Your account cannot do this.',
  invalid_input: 'Some details are not right. Check them and try again.',
  invalid_otp: 'Wrong OTP. Tries left: {{remainingAttemptCount}}.',
  invalid_ride_status: 'This ride has moved on, so that is no longer possible.',
  network: 'Could not reach Tipahi. Check your connection and try again.',
  not_found: 'We could not find that.',
  offer_unavailable: 'This ride is no longer available.',
  otp_locked: 'Too many wrong OTPs. This ride is locked, so please cancel it.',
  outside_service_area: 'Tipahi works only in India. Check the pickup and drop.',
  profile_required: 'Set up your profile first.',
  rate_limited: 'Too many tries. Try again in {{retryAfterS, duration}}.',
  ride_in_progress: 'Finish your current ride first.',
  trip_too_long: 'The drop is too far. Choose one within 100 km.',
  trip_too_short: 'The drop is too close. Choose one at least 100 m from the pickup.',
  unauthenticated: 'Please sign in again.',
  unexpected: 'Something went wrong. Please try again.',
  unknown_operation: 'Please update Tipahi to do this.',
} as const satisfies Record<ApiError['code'], string>;
