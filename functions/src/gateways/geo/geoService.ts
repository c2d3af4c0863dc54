import type { PlaceSearchResult, PointDescription } from '@/domain/api/placeOperations';
import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Point } from '@/domain/geo/point';

export interface GeoService {
  searchPlaces(query: string, biasPoint?: Point): Promise<PlaceSearchResult>;
  reverseGeocode(point: Point): Promise<PointDescription>;
  /** Returns a neighbourhood or town name, never an address. Does not load the search index. */
  findLocality(point: Point): Promise<string>;
  /** `departureAt` is in epoch milliseconds. */
  estimateRoute(from: Point, to: Point, departureAt: number): RouteEstimate;
}
