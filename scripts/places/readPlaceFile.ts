import type { PlaceKind } from '@/functions/src/gateways/geo/placeKinds';
import type { PlaceList, PlaceRecord } from '@/functions/src/gateways/geo/placeList';
import { convertRow, type SkipCause } from '@/scripts/places/convertRow';
import { describeGtfsStops, readGtfsCredits } from '@/scripts/places/gtfsFeed';
import { parseCsv } from '@/scripts/places/parseCsv';
import { parseGeoJson } from '@/scripts/places/parseGeoJson';
import { ImportError, type PlaceRow } from '@/scripts/places/placeRow';
import { readTextFile } from '@/scripts/places/readTextFile';

const OSM_CREDIT = '© OpenStreetMap contributors (ODbL)';
const PROGRESS_ROW_INTERVAL = 20_000;

export interface PlaceFile extends PlaceList {
  rowCount: number;
  skipCounts: Map<SkipCause, number>;
}

interface ReadOptions {
  /** The kind of rows that state none. */
  kind?: PlaceKind;
  onProgress?: (rowCount: number) => void;
}

function isFromOpenStreetMap(row: PlaceRow): boolean {
  return (
    Boolean(row.osmid) ||
    /^(?:node|way|relation)\//.test(row.id ?? '') ||
    /^(?:osm|openstreetmap)$/i.test(row.source ?? '')
  );
}

export function formatSkipCounts(skipCounts: PlaceFile['skipCounts']): string[] {
  return [...skipCounts].map(([cause, count]) => `${count} skipped: ${cause}`);
}

function validatePlaceFile({ places, rowCount, skipCounts }: PlaceFile): void {
  const swappedCount = skipCounts.get('latitude and longitude swapped') ?? 0;
  if (swappedCount > 0 && swappedCount >= places.length) {
    throw new ImportError(
      `latitude and longitude are swapped in ${swappedCount} of ${rowCount} rows. ` +
        'Exchange the two CSV headers; GeoJSON positions are [longitude, latitude].',
    );
  }
  if (places.length === 0) {
    throw new ImportError(
      [`no usable place in ${rowCount} rows`, ...formatSkipCounts(skipCounts)].join('; '),
    );
  }
}

/** Reads a CSV, GTFS stops or GeoJSON file. Throws ImportError if the file as a whole is unusable. */
export function readPlaceFile(filePath: string, { kind, onProgress }: ReadOptions = {}): PlaceFile {
  const text = readTextFile(filePath);
  const file: PlaceFile = { places: [], credits: [], rowCount: 0, skipCounts: new Map() };
  const gtfsRows: PlaceRow[] = [];

  function addResult(result: PlaceRecord | SkipCause): void {
    if (typeof result === 'string') file.skipCounts.set(result, (file.skipCounts.get(result) ?? 0) + 1);
    else file.places.push(result);
  }

  const parseRows = /^\s*(?:\[\s*)?\{/.test(text) ? parseGeoJson : parseCsv;
  parseRows(text, (row: PlaceRow | null) => {
    if (++file.rowCount % PROGRESS_ROW_INTERVAL === 0) onProgress?.(file.rowCount);
    if (!row) return addResult('more fields than the header');
    if (isFromOpenStreetMap(row)) file.credits = [OSM_CREDIT];
    if ('stopname' in row) gtfsRows.push(row);
    else addResult(convertRow(row, kind ?? 'other'));
  });

  if (gtfsRows.length > 0) {
    file.credits.push(...readGtfsCredits(filePath));
    for (const stop of describeGtfsStops(filePath, gtfsRows)) {
      addResult(
        stop.hasParentStation ? 'platform or entrance of a station' : convertRow(stop.row, kind ?? stop.kind),
      );
    }
  }
  validatePlaceFile(file);
  return file;
}
