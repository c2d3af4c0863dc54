import type { OperationInput, OperationResult } from '@/domain/api/operations';
import { isActiveStatus } from '@/domain/ride/stateMachine';
import { SHARE_LINK_RETENTION_MS } from '@/domain/safety/shareLink';
import type { UserContext } from '@/functions/src/context';
import { createShareToken, getShareUrl } from '@/functions/src/operations/safety/shareTokens';
import { consumeRateLimit, getRateLimitKey } from '@/functions/src/transactions/rateLimits';
import { createStatusError, requireRide, requireUser } from '@/functions/src/transactions/requireDocuments';

export async function createShareLink(
  context: UserContext,
  { rideId }: OperationInput<'createShareLink'>,
): Promise<OperationResult<'createShareLink'>> {
  const { clock, db, uid } = context;
  const [{ language }, ride] = await Promise.all([
    requireUser(db, uid),
    requireRide(db, rideId, uid, 'rider'),
  ]);
  if (!isActiveStatus(ride.status)) throw createStatusError(ride, 'createShareLink');
  return db.runTransaction(async (transaction) => {
    await transaction.prefetch(['shareLinks', rideId], getRateLimitKey('shareLinksPerUser', uid));
    const link = await transaction.get('shareLinks', rideId);
    if (link) return { url: getShareUrl(context, link.token) };

    await consumeRateLimit(context, transaction, 'shareLinksPerUser', uid);
    const token = createShareToken();
    const createdAt = clock.now();
    const purgeAt = createdAt + SHARE_LINK_RETENTION_MS;
    transaction.set('shareLinks', { id: rideId, userId: uid, token, language, createdAt, purgeAt });
    return { url: getShareUrl(context, token) };
  });
}

export async function revokeShareLink(
  { db, uid }: UserContext,
  { rideId }: OperationInput<'revokeShareLink'>,
): Promise<void> {
  await requireRide(db, rideId, uid, 'rider');
  await db.runTransaction((transaction) => transaction.delete('shareLinks', rideId));
}
