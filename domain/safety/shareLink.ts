import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Language } from '@/domain/account/user';
import type { Ride } from '@/domain/ride/ride';

export const SHARE_GRACE_PERIOD_MS = 15 * millisecondsInMinute;
/** Longer than any ride can last. */
export const SHARE_LINK_RETENTION_MS = millisecondsInDay;

export interface ShareLink {
  /** The id of the ride. */
  id: string;
  userId: string;
  token: string;
  language: Language;
  createdAt: number;
  purgeAt: number;
}

export function isSharingExpired({ endedAt }: Ride, now: number): boolean {
  return endedAt !== null && now >= endedAt + SHARE_GRACE_PERIOD_MS;
}
