import { isInIndia } from '@/domain/geo/point';
import { NEAR_LABEL_PREFIX } from '@/domain/places/placeLabels';
import { MAX_LABEL_LENGTH } from '@/domain/validation';
import type { PlaceKind } from '@/functions/src/gateways/geo/placeKinds';
import { getNameKey, type PlaceRecord } from '@/functions/src/gateways/geo/placeList';
import { classifyRow } from '@/scripts/places/classifyRow';
import { getColumnValue, type PlaceRow } from '@/scripts/places/placeRow';

const MAX_NAME_LENGTH = MAX_LABEL_LENGTH - NEAR_LABEL_PREFIX.length;
const COORDINATE_DECIMAL_COUNT = 5;
const ALIAS_COLUMNS = [
  ...['name', 'alias', 'aliases', 'altname', 'oldname', 'shortname', 'officialname', 'locname'],
  ...['as', 'bn', 'gu', 'hi', 'kn', 'ml', 'mr', 'or', 'pa', 'ta', 'te', 'ur'].map(
    (language) => `name${language}`,
  ),
];
/** Station lists name a station after its area alone, which would look like the area in suggestions. */
const STATION_SUFFIXES: Partial<Record<PlaceKind, string>> = {
  airport: 'Airport',
  metro_station: 'Metro Station',
  railway_station: 'Railway Station',
};
const STATION_WORD_PATTERN = /station|metro|junction|termin|halt|air(?:port|field|strip| ?base)|aerodrome/i;

export type SkipCause =
  | 'more fields than the header'
  | 'no name'
  | 'name too long'
  | 'missing or invalid coordinates'
  | 'latitude and longitude swapped'
  | 'outside India'
  | 'platform or entrance of a station'
  | 'route line';

/** Reads decimal degrees with a point or a comma, or degrees, minutes and seconds. Returns NaN otherwise. */
function parseCoordinate(text = ''): number {
  const match =
    /^'?([+-]?)(\d+(?:\.\d+)?(?:e[+-]?\d+)?) ?(?:° ?(?:([\d.]+) ?['′] ?(?:([\d.]+) ?" ?)?)?)?([NESW]?)$/i.exec(
      text.replace('″', '"').normalize('NFKC').replace(',', '.'),
    );
  if (!match) return NaN;
  const [, sign, degrees, minutes = 0, seconds = 0, hemisphere = ''] = match;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return (
    Number(magnitude.toFixed(COORDINATE_DECIMAL_COUNT)) * (sign === '-' || /[SW]/i.test(hemisphere) ? -1 : 1)
  );
}

function isStationPart(row: PlaceRow): boolean {
  return Number(row.locationtype) >= 2 || row.railway === 'subway_entrance' || row.railway === 'platform';
}

function appendStationSuffix(name: string, kind: PlaceKind): string {
  const suffix = STATION_SUFFIXES[kind];
  return suffix && /[a-z]/i.test(name) && !STATION_WORD_PATTERN.test(name) ? `${name} ${suffix}` : name;
}

/** Returns the place that `row` describes, or the cause for skipping it. */
export function convertRow(row: PlaceRow, defaultKind: PlaceKind): PlaceRecord | SkipCause {
  if (row.type === 'route') return 'route line';
  if (isStationPart(row)) return 'platform or entrance of a station';

  const name = getColumnValue(row, 'name');
  if (!name || !getNameKey(name)) return 'no name';
  const kind = classifyRow(row) ?? defaultKind;
  const label = appendStationSuffix(name, kind);
  if (label.length > MAX_NAME_LENGTH) return 'name too long';

  const lat = parseCoordinate(getColumnValue(row, 'lat'));
  const lng = parseCoordinate(getColumnValue(row, 'lng'));
  if (Number.isNaN(lat) || Number.isNaN(lng)) return 'missing or invalid coordinates';
  if (isInIndia({ lat: lng, lng: lat })) return 'latitude and longitude swapped';
  if (!isInIndia({ lat, lng })) return 'outside India';

  const aliases = ALIAS_COLUMNS.flatMap((column) => row[column]?.split(/ ?; ?/) ?? []).filter(
    (alias) => alias && alias !== name && alias.length <= MAX_NAME_LENGTH,
  );
  const locality = getColumnValue(row, 'locality')?.slice(0, MAX_NAME_LENGTH);
  return {
    name: label,
    kind,
    lat,
    lng,
    ...(aliases.length > 0 && { aliases: [...new Set(aliases)] }),
    ...(locality && { locality }),
  };
}
