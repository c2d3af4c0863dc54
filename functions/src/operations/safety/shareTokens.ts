import { randomBytes } from 'node:crypto';

import type { ServerContext } from '@/functions/src/context';

/** Uses hex, since messaging apps drop a trailing `-` or `_` from a link. */
export function createShareToken(): string {
  return randomBytes(16).toString('hex');
}

export function isShareToken(value: unknown): value is string {
  return typeof value === 'string' && /^[\da-f]{32}$/.test(value);
}

/** The token is in the query string, which is the only part of a DLT-registered URL that can vary. */
export function getShareUrl({ sharePageUrl }: ServerContext, token: string): string {
  return `${sharePageUrl}?t=${token}`;
}
