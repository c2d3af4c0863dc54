import { readFileSync } from 'node:fs';
import path from 'node:path';

import { estimateRoute, routeSettingsSchema, type RouteSettings } from '@/domain/geo/estimateRoute';

import { describePoint, findLocalityName, getLocalityLabel } from './describePoint';
import type { GeoService } from './geoService';
import { loadAreas, loadPlaces } from './placeFiles';
import { buildPlaceIndex } from './search/placeIndex';
import { searchPlaceIndex } from './search/searchPlaceIndex';

function memoize<Value>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}

function readRouteSettings(dataDirectory: string): RouteSettings {
  const text = readFileSync(path.join(dataDirectory, 'routeSettings.json'), 'utf8');
  return routeSettingsSchema.validateSync(JSON.parse(text));
}

/** Loads each file on first use, so that ride commands never pay for the places or their index. */
export function createBundledGeoService(dataDirectory: string): GeoService {
  const getRouteSettings = memoize(() => readRouteSettings(dataDirectory));
  const getAreas = memoize(() => loadAreas(dataDirectory));
  const getPlaceList = memoize(() => loadPlaces(dataDirectory));
  const getIndex = memoize(async () => buildPlaceIndex((await getPlaceList()).places));

  return {
    async searchPlaces(query, biasPoint) {
      const [index, areas, { credits }] = await Promise.all([getIndex(), getAreas(), getPlaceList()]);
      const places = searchPlaceIndex(index, query, biasPoint).map((place) => ({
        label: place.name,
        localityLabel: getLocalityLabel(areas, place),
        lat: place.lat,
        lng: place.lng,
      }));
      return { places, credits };
    },
    async reverseGeocode(point) {
      const [{ places }, areas] = await Promise.all([getPlaceList(), getAreas()]);
      return describePoint(places, areas, point);
    },
    findLocality: async (point) => findLocalityName(await getAreas(), point),
    estimateRoute: (from, to, departureAt) => estimateRoute(from, to, departureAt, getRouteSettings()),
  };
}
