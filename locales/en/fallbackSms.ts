import type { FallbackSmsKey } from '@/domain/notification/fallbackSms';

/** Each text must match the DLT template that is registered under its key. */
export const fallbackSms = {
  driverArrived: 'Your Tipahi driver has arrived. Look for {{regNumber}} at the pickup.',
  cancelledByDriver: 'Your Tipahi driver cancelled. You pay nothing. Open the app to find another driver.',
} as const satisfies Record<FallbackSmsKey, string>;
