import { normalizeLine } from '@/domain/normalizeText';

/** A CSV row or the properties of a GeoJSON feature, keyed by normalised column name. */
export type PlaceRow = Partial<Record<string, string>>;

/** Raised for a file that cannot be imported. Its message names the cause and the fix. */
export class ImportError extends Error {}

/** Accepted names of each column, in order of preference. */
export const COLUMN_ALIASES = {
  name: ['nameen', 'name', 'stopname', 'placename', 'stationname', 'locationname', 'label', 'title'],
  lat: ['lat', 'latitude', 'stoplat', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'stoplon', 'stoplng', 'x'],
  kind: ['kind', 'category', 'type', 'fclass'],
  locality: ['locality', 'neighbourhood', 'neighborhood', 'suburb', 'addrsuburb', 'addrneighbourhood'],
} as const;

/** Ignores case, punctuation and a unit: "Stop_Lat (deg)" gives stoplat. */
export function normalizeColumnName(columnName: string): string {
  return columnName.toLowerCase().replace(/\((?:deg\w*|°\w?|wgs ?84)\)|[^a-z0-9]/g, '');
}

export function cleanText(text: string): string {
  return normalizeLine(text.normalize('NFC')).replace(/^" ?([^"]*?) ?"$/, '$1');
}

/** Returns the first non-empty value among the aliases of `column`. */
export function getColumnValue(row: PlaceRow, column: keyof typeof COLUMN_ALIASES): string | undefined {
  return COLUMN_ALIASES[column].map((alias) => row[alias]).find(Boolean);
}
