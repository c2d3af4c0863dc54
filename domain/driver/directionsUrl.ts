import type { VehicleType } from '@/domain/account/vehicle';
import type { Point } from '@/domain/geo/point';

/** Returns a link that opens directions in the maps app of `platform`, or in a browser if it has none. */
export function createDirectionsUrl({ lat, lng }: Point, vehicleType: VehicleType, platform: string): string {
  if (platform === 'ios') return `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`;
  const travelMode = vehicleType === 'bike' ? 'two-wheeler' : 'driving';
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=${travelMode}&dir_action=navigate`;
}
