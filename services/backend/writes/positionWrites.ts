import { doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore/lite';

import { encodeFields } from '@/domain/data/timestamps';
import { getGeoCell } from '@/domain/geo/geoCell';
import type { Point } from '@/domain/geo/point';
import { getPingId, PING_RETENTION_MS, type NewPing } from '@/domain/ride/ping';
import type { FirebaseConnection } from '@/services/backend/connection';

export interface PositionWrites {
  /** Writes all of `pings` or none. Sending a stored ping again succeeds and changes nothing. */
  createPings(pings: NewPing[]): Promise<void>;
  /** Is denied when `deviceId` is no longer the driver's `activeDeviceId`. */
  updateDriverPosition(driverId: string, position: Point, deviceId: string): Promise<void>;
}

export function createPositionWrites({ liteFirestore }: FirebaseConnection): PositionWrites {
  return {
    createPings(pings) {
      const batch = writeBatch(liteFirestore);
      for (const { rideId, driverId, riderId, lat, lng, heading, accuracyM, at } of pings) {
        const ping = { rideId, driverId, riderId, lat, lng, heading, accuracyM, at };
        batch.set(
          doc(liteFirestore, 'pings', getPingId(ping)),
          encodeFields({ ...ping, purgeAt: at + PING_RETENTION_MS }),
        );
      }
      return batch.commit();
    },
    updateDriverPosition: (driverId, position, deviceId) =>
      updateDoc(doc(liteFirestore, 'driverProfiles', driverId), {
        lastLat: position.lat,
        lastLng: position.lng,
        geoCell: getGeoCell(position),
        lastSeenAt: serverTimestamp(),
        // The rules deny any change of activeDeviceId, so this field acts as a precondition.
        activeDeviceId: deviceId,
      }),
  };
}
