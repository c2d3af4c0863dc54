import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Place, Point } from '@/domain/geo/point';

export interface PlaceSearchResult {
  places: (Place & { localityLabel: string })[];
  /** Attribution lines of the loaded data, which the Search screen shows. */
  credits: string[];
}

export interface GeoService {
  searchPlaces(query: string, biasPoint?: Point): Promise<PlaceSearchResult>;
  reverseGeocode(point: Point): Promise<string>;
  /** `departureAt` is in epoch milliseconds. */
  estimateRoute(from: Point, to: Point, departureAt: number): RouteEstimate;
}
