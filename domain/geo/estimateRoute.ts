import { array, number, object, type InferType } from 'yup';

import { calculateDistanceM, type Point } from '@/domain/geo/point';
import { getIndiaTimeParts } from '@/domain/indiaTime';

const SATURDAY_INDEX = 5;

const roadFactorSchema = number().min(1).max(3);
const speedKmhSchema = number().min(3).max(120);
/** One speed for each hour of the day in India Standard Time, from 00:00. */
const hourlySpeedsSchema = array(speedKmhSchema.required()).length(24);

/** The defaults describe Bengaluru; docs/places.md gives their sources. */
export const routeSettingsSchema = object({
  /** Road distance divided by straight-line distance, for points 1 km apart or closer. */
  roadFactorAt1Km: roadFactorSchema.default(1.66),
  /** Beyond 1 km the road factor is roadFactorAt1Km × km^-roadFactorDecay, down to minRoadFactor. */
  roadFactorDecay: number().min(0).max(0.5).default(0.075),
  minRoadFactor: roadFactorSchema.default(1.3),
  speedKmhByHour: hourlySpeedsSchema.default([
    32, 34, 35, 36, 36, 34, 32, 25, 20, 17, 17, 18, 18, 19, 20, 19, 17, 16, 15, 16, 19, 22, 25, 29,
  ]),
  weekendSpeedKmhByHour: hourlySpeedsSchema.default([
    30, 32, 34, 36, 36, 34, 32, 29, 27, 25, 23, 22, 19, 19, 20, 20, 20, 19, 18, 18, 19, 21, 24, 28,
  ]),
  /** The part of a trip beyond this road distance leaves the city traffic and runs at highwaySpeedKmh or faster. */
  highwayAfterKm: number().min(0).default(15),
  highwaySpeedKmh: speedKmhSchema.default(45),
}).exact();

export type RouteSettings = InferType<typeof routeSettingsSchema>;

export interface RouteEstimate {
  distanceM: number;
  durationS: number;
}

export const DEFAULT_ROUTE_SETTINGS: RouteSettings = routeSettingsSchema.getDefault();

export function estimateRoadDistanceM(straightDistanceM: number, settings = DEFAULT_ROUTE_SETTINGS): number {
  const { roadFactorAt1Km, roadFactorDecay, minRoadFactor } = settings;
  const roadFactor = roadFactorAt1Km * Math.max(1, straightDistanceM / 1000) ** -roadFactorDecay;
  return straightDistanceM * Math.max(roadFactor, Math.min(minRoadFactor, roadFactorAt1Km));
}

function getCitySpeedKmh(departureAt: number, settings: RouteSettings): number {
  const { weekdayIndex, hour } = getIndiaTimeParts(departureAt);
  const speedsKmh = weekdayIndex >= SATURDAY_INDEX ? settings.weekendSpeedKmhByHour : settings.speedKmhByHour;
  const speedKmh = speedsKmh[hour];
  if (speedKmh === undefined)
    throw new RangeError(`departureAt must be a valid time, received ${departureAt}`);
  return speedKmh;
}

/** Estimates road distance and travel time, as integers, for a departure at `departureAt` (epoch ms). */
export function estimateRoute(
  from: Point,
  to: Point,
  departureAt: number,
  settings: RouteSettings = DEFAULT_ROUTE_SETTINGS,
): RouteEstimate {
  const distanceM = Math.round(estimateRoadDistanceM(calculateDistanceM(from, to), settings));
  const cityDistanceM = Math.min(distanceM, settings.highwayAfterKm * 1000);
  const citySpeedKmh = getCitySpeedKmh(departureAt, settings);
  const highwaySpeedKmh = Math.max(citySpeedKmh, settings.highwaySpeedKmh);
  const durationS = 3.6 * (cityDistanceM / citySpeedKmh + (distanceM - cityDistanceM) / highwaySpeedKmh);
  return { distanceM, durationS: Math.round(durationS) };
}
