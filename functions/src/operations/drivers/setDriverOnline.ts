import type { OperationInput } from '@/domain/api/operations';
import { getGeoCell } from '@/domain/geo/geoCell';
import type { UserContext } from '@/functions/src/context';
import type { Transaction } from '@/functions/src/db/transaction';
import { setDriverOffline } from '@/functions/src/operations/drivers/setDriverOffline';
import { requireApprovedDriver, requireDriverProfile } from '@/functions/src/transactions/requireDocuments';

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
  const driver = await requireDriverProfile(transaction, context.uid);
  // A phone that has been replaced must not take its replacement offline.
  if (deviceId && driver.activeDeviceId && deviceId !== driver.activeDeviceId) return;
  setDriverOffline(context, transaction, driver);
}

export function setDriverOnline(context: UserContext, input: Input): Promise<void> {
  const applyChange = input.online ? applyOnline : applyOffline;
  return context.db.runTransaction((transaction) => applyChange(context, transaction, input));
}
