import { movePoint } from '@/dev/simulator/route';

export const PICKUP_POINT = { lat: 12.9756, lng: 77.6068 };
/** 4 km east of PICKUP_POINT. */
export const DROP_POINT = movePoint(PICKUP_POINT, 4000, 90);

export const PICKUP = { ...PICKUP_POINT, label: 'MG Road' };
export const DROP = { ...DROP_POINT, label: 'Indiranagar' };

/** `heading` is in degrees clockwise from north. */
export function getPointNearPickup(distanceM: number, heading = 0) {
  return movePoint(PICKUP_POINT, distanceM, heading);
}
