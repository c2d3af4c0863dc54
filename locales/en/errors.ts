import type { ApiError } from '@/domain/api/errors';

export const errors = {
  forbidden: 'Your account cannot do this.',
  invalid_input: 'Some details are not right. Check them and try again.',
  invalid_ride_status: 'This ride has moved on, so that is no longer possible.',
  network: 'Could not reach Tipahi. Check your connection and try again.',
  not_found: 'We could not find that.',
  profile_required: 'Set up your profile first.',
  rate_limited: 'Too many tries. Try again in {{retryAfterS, duration}}.',
  unauthenticated: 'Please sign in again.',
  unexpected: 'Something went wrong. Please try again.',
  unknown_operation: 'Please update Tipahi to do this.',
} as const satisfies Record<ApiError['code'], string>;
