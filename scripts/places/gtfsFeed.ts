import { existsSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import type { PlaceKind } from '@/functions/src/gateways/geo/placeKinds';
import { cleanText, normalizeColumnName, type PlaceRow } from '@/scripts/places/placeRow';
import { readTextFile } from '@/scripts/places/readTextFile';

/** Files that are read together with the stops file in the same directory. */
export const GTFS_COMPANION_FILES = { translations: 'translations.txt', attributions: 'attributions.txt' };

const STATION_LOCATION_TYPE = '1';
const ENTRANCE_LOCATION_TYPE = '2';

export interface GtfsStop {
  row: PlaceRow;
  kind: PlaceKind;
  hasParentStation: boolean;
}

function readCompanionRows(stopsPath: string, fileName: string): PlaceRow[] {
  const filePath = path.join(path.dirname(stopsPath), fileName);
  if (!existsSync(filePath)) return [];
  const options = { header: true, transformHeader: normalizeColumnName, transform: cleanText };
  return Papa.parse<PlaceRow>(readTextFile(filePath), { ...options, skipEmptyLines: true }).data;
}

export function readGtfsCredits(stopsPath: string): string[] {
  return readCompanionRows(stopsPath, GTFS_COMPANION_FILES.attributions).flatMap(
    (row) => row.organizationname || [],
  );
}

/** Adds translated names to the stops. A stops file states no mode, so a station with entrances is taken for a metro station. */
export function describeGtfsStops(stopsPath: string, rows: readonly PlaceRow[]): GtfsStop[] {
  const translationsByStop = new Map<string | undefined, string>();
  for (const row of readCompanionRows(stopsPath, GTFS_COMPANION_FILES.translations)) {
    const stop = row.recordid || row.fieldvalue;
    if (stop && row.fieldname === 'stop_name') {
      translationsByStop.set(stop, [translationsByStop.get(stop), row.translation].join(';'));
    }
  }
  const stationIds = new Set(
    rows.filter((row) => row.locationtype === STATION_LOCATION_TYPE).map((row) => row.stopid),
  );
  const metroStationIds = new Set(
    rows.filter((row) => row.locationtype === ENTRANCE_LOCATION_TYPE).map((row) => row.parentstation),
  );

  return rows.map((row) => {
    const translations = translationsByStop.get(row.stopid) ?? translationsByStop.get(row.stopname);
    const stationKind = metroStationIds.has(row.stopid) ? 'metro_station' : 'bus_station';
    return {
      row: { ...row, aliases: [row.aliases, translations].join(';') },
      kind: row.locationtype === STATION_LOCATION_TYPE ? stationKind : 'bus_stop',
      hasParentStation: Boolean(row.parentstation) && stationIds.has(row.parentstation),
    };
  });
}
