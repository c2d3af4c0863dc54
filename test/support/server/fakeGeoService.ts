import { calculateDistanceM } from '@/domain/geo/point';
import type { GeoService } from '@/functions/src/gateways/geo/geoService';

import { DROP, PICKUP } from './places';

const ROAD_FACTOR = 1.25;
const SECONDS_PER_KM = 180;
const LOCALITY = 'Test Nagar';

/** Gives the same route at any time of day: from PICKUP to DROP, 5 km and 15 min. */
export const fakeGeoService: GeoService = {
  searchPlaces: async (query) => ({
    places: [PICKUP, DROP]
      .filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()))
      .map((place) => ({ ...place, localityLabel: LOCALITY })),
    credits: [],
  }),
  reverseGeocode: async () => ({ label: PICKUP.label, localityLabel: LOCALITY }),
  findLocality: async () => LOCALITY,
  estimateRoute(from, to) {
    const distanceM = Math.round(calculateDistanceM(from, to) * ROAD_FACTOR);
    return { distanceM, durationS: Math.round((distanceM / 1000) * SECONDS_PER_KM) };
  },
};
