import type { RouteEstimate } from '@/domain/geo/estimateRoute';
import type { Place, Point } from '@/domain/geo/point';

export interface PlaceSearchResult {
  places: (Place & { localityLabel: string })[];
  /** Attribution lines of the loaded data, which the Search screen shows. */
  credits: string[];
}

export interface PointDescription {
  /** "Near …", with the closest well-known place. */
  label: string;
  localityLabel: string;
}

export interface GeoService {
  searchPlaces(query: string, biasPoint?: Point): Promise<PlaceSearchResult>;
  reverseGeocode(point: Point): Promise<PointDescription>;
  /** Returns a neighbourhood or town name, never an address. Does not load the search index. */
  findLocality(point: Point): Promise<string>;
  /** `departureAt` is in epoch milliseconds. */
  estimateRoute(from: Point, to: Point, departureAt: number): RouteEstimate;
}
