import {
  calculateDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Point,
  type Position,
} from '@/domain/geo/point';

/** MG Road, Bengaluru. */
export const CITY_CENTER = { lat: 12.9756, lng: 77.6068 };
/** The side of the straight line towards which each equal part of a route heads. */
const LEG_SIDES = [1, -1, -1, 1];

export type RoutePoint = Pick<Position, 'lat' | 'lng' | 'heading'>;

function calculateHeading(from: Point, to: Point): number {
  const eastDegrees = (to.lng - from.lng) * Math.cos(from.lat * RADIANS_PER_DEGREE);
  return (Math.atan2(eastDegrees, to.lat - from.lat) / RADIANS_PER_DEGREE + 360) % 360;
}

export function movePoint({ lat, lng }: Point, distanceM: number, heading: number): Point {
  const degrees = distanceM / METRES_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(heading * RADIANS_PER_DEGREE),
    lng: lng + (degrees * Math.sin(heading * RADIANS_PER_DEGREE)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

export function pickPointNear(center: Point, minDistanceM: number, maxDistanceM: number): Point {
  return movePoint(center, minDistanceM + Math.random() * (maxDistanceM - minDistanceM), Math.random() * 360);
}

/** Returns evenly spaced points from `from` to `to`, on a zigzag of `lengthM` that stands in for the roads. */
export function planRoute(from: Point, to: Point, lengthM: number, stepsPerLeg: number): RoutePoint[] {
  const directHeading = calculateHeading(from, to);
  const turnDegrees =
    Math.acos(Math.min(1, calculateDistanceM(from, to) / lengthM || 0)) / RADIANS_PER_DEGREE;
  const stepM = lengthM / (LEG_SIDES.length * stepsPerLeg);
  const route: RoutePoint[] = [];
  let point = { lat: from.lat, lng: from.lng };
  for (const side of LEG_SIDES) {
    const heading = (directHeading + side * turnDegrees + 360) % 360;
    for (let stepIndex = 0; stepIndex < stepsPerLeg; stepIndex += 1) {
      route.push({ ...point, heading });
      point = movePoint(point, stepM, heading);
    }
  }
  return [...route, { lat: to.lat, lng: to.lng, heading: directHeading }];
}
