import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { estimateRoute } from '@/domain/geo/estimateRoute';
import { calculateDistanceM, type Point } from '@/domain/geo/point';
import type { GeoService } from '@/functions/src/gateways/geo/geoService';

export function createBundledGeoService(dataDirectory: string): GeoService {
  const loadPlaces = async (): Promise<(Point & { name: string })[]> =>
    JSON.parse(await readFile(path.join(dataDirectory, 'places/bengaluru.json'), 'utf8')).places;
  return {
    async searchPlaces(query) {
      const places = (await loadPlaces())
        .filter(({ name }) => name.toLowerCase().includes(query.trim().toLowerCase()))
        .map(({ name, lat, lng }) => ({ label: name, localityLabel: 'Bengaluru', lat, lng }));
      return { places, credits: [] };
    },
    async reverseGeocode(point) {
      const [nearest] = (await loadPlaces()).sort(
        (first, second) => calculateDistanceM(first, point) - calculateDistanceM(second, point),
      );
      return { label: `Near ${nearest?.name}`, localityLabel: 'Bengaluru' };
    },
    findLocality: async () => 'Bengaluru',
    estimateRoute,
  };
}
