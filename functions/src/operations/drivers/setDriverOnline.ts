import type { OperationInput } from '@/domain/api/operations';
import { getGeoCell } from '@/domain/geo/geoCell';
import type { UserContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { releaseOffer } from '@/functions/src/operations/matching/advanceMatching';
import { requireApprovedDriver } from '@/functions/src/transactions/requireApprovedDriver';
import { requireDriverProfile } from '@/functions/src/transactions/requireDocuments';

type Input = OperationInput<'setDriverOnline'>;

async function applyOnline(
  context: UserContext,
  transaction: Transaction,
  { position, deviceId }: Input,
): Promise<void> {
  await requireApprovedDriver(transaction, context.uid);
  const now = context.clock.now();
  transaction.update('driverProfiles', context.uid, {
    online: true,
    activeDeviceId: deviceId ?? null,
    staleCheckAt: now + context.durations.staleDriverTimeoutMs,
    ...(position && {
      lastLat: position.lat,
      lastLng: position.lng,
      geoCell: getGeoCell(position),
      lastSeenAt: now,
    }),
  });
}

async function applyOffline(
  context: UserContext,
  transaction: Transaction,
  { deviceId }: Input,
): Promise<void> {
  const { activeDeviceId, activeOfferId } = await requireDriverProfile(transaction, context.uid);
  // A phone that has been replaced must not take its replacement offline.
  if (deviceId && activeDeviceId && deviceId !== activeDeviceId) return;
  transaction.update('driverProfiles', context.uid, { online: false, staleCheckAt: null });
  if (activeOfferId) transaction.runAfterCommit(() => releaseOffer(context, activeOfferId));
}

export function setDriverOnline(context: UserContext, input: Input): Promise<void> {
  const applyChange = input.online ? applyOnline : applyOffline;
  return context.db.runTransaction((transaction) => applyChange(context, transaction, input));
}
