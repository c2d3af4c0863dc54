import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PointDescription } from '@/domain/api/placeOperations';
import { estimateRoute, routeSettingsSchema, type RouteSettings } from '@/domain/geo/estimateRoute';
import { isInIndia, type Point } from '@/domain/geo/point';
import {
  buildAreaIndex,
  buildLandmarkIndex,
  describePoint,
  findLocalityName,
  getLocalityLabel,
} from '@/functions/src/gateways/geo/describePoint';
import type { GeoService } from '@/functions/src/gateways/geo/geoService';
import { loadAreas, loadPlaces } from '@/functions/src/gateways/geo/placeFiles';
import { buildPlaceIndex } from '@/functions/src/gateways/geo/search/placeIndex';
import { searchPlaceIndex } from '@/functions/src/gateways/geo/search/searchPlaceIndex';

function memoize<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

/** Reads a position pasted from a map app, such as "12.9352, 77.6245". */
function parseCoordinates(query: string): Point | undefined {
  const [, lat, lng] = /^\(?(\d+\.\d+)[, ]+(\d+\.\d+)\)?$/.exec(query.trim()) ?? [];
  const point = { lat: Number(lat), lng: Number(lng) };
  return isInIndia(point) ? point : undefined;
}

function readRouteSettings(dataDirectory: string): RouteSettings {
  const text = readFileSync(path.join(dataDirectory, 'routeSettings.json'), 'utf8');
  return routeSettingsSchema.validateSync(JSON.parse(text));
}

/** Loads each file on first use, so that ride commands never pay for the places or their index. */
export function createBundledGeoService(dataDirectory: string): GeoService {
  const getRouteSettings = memoize(() => readRouteSettings(dataDirectory));
  const getAreas = memoize(async () => buildAreaIndex(await loadAreas(dataDirectory)));
  const getPlaceList = memoize(() => loadPlaces(dataDirectory));
  const getLandmarks = memoize(async () => buildLandmarkIndex((await getPlaceList()).places));
  const getIndex = memoize(async () => buildPlaceIndex((await getPlaceList()).places));

  async function reverseGeocode(point: Point): Promise<PointDescription> {
    const [landmarks, areas] = await Promise.all([getLandmarks(), getAreas()]);
    return describePoint(landmarks, areas, point);
  }

  return {
    async searchPlaces(query, biasPoint) {
      const [{ credits }, areas] = await Promise.all([getPlaceList(), getAreas()]);
      const point = parseCoordinates(query);
      if (point) return { places: [{ ...(await reverseGeocode(point)), ...point }], credits };
      const suggestions = searchPlaceIndex(await getIndex(), query, biasPoint).map((place) => ({
        label: place.name,
        localityLabel: getLocalityLabel(areas, place),
        lat: place.lat,
        lng: place.lng,
      }));
      return { places: suggestions, credits };
    },
    reverseGeocode,
    findLocality: async (point) => findLocalityName(await getAreas(), point),
    estimateRoute: (from, to, departureAt) => estimateRoute(from, to, departureAt, getRouteSettings()),
  };
}
