import path from 'node:path';

import {
  IMPORTED_AREAS_FILE,
  IMPORTED_PLACES_FILE,
  readPlaceList,
} from '@/functions/src/gateways/geo/placeFiles';
import type { PlaceKind } from '@/functions/src/gateways/geo/placeKinds';
import { GTFS_COMPANION_FILES } from '@/scripts/places/gtfsFeed';
import { PlaceCollection } from '@/scripts/places/placeCollection';
import { ImportError } from '@/scripts/places/placeRow';
import { formatSkipCounts, readPlaceFile, type PlaceFile } from '@/scripts/places/readPlaceFile';
import { writePlaceList } from '@/scripts/places/writePlaceList';

export interface ImportOptions {
  dataDirectory: string;
  /** Attribution lines to show in the app, besides those found in the files. */
  credits?: string[];
  /** The kind of rows that state none. */
  kind?: PlaceKind;
  /** Discards the places of earlier imports. */
  replace?: boolean;
  log?: (line: string) => void;
}

function readFileWithProgress(filePath: string, { kind, log }: ImportOptions): PlaceFile {
  log?.(`Reading ${filePath}`);
  try {
    return readPlaceFile(filePath, { kind, onProgress: (rowCount) => log?.(`  ${rowCount} rows…`) });
  } catch (error) {
    throw error instanceof ImportError ? new ImportError(`${filePath}: ${error.message}`) : error;
  }
}

/** Adds the places of `filePaths` to `dataDirectory`. Writes nothing unless every file is accepted. */
export async function importPlaces(filePaths: readonly string[], options: ImportOptions): Promise<void> {
  const { dataDirectory, replace, log } = options;
  const placeFilePaths = filePaths.filter(
    (filePath) => !Object.values(GTFS_COMPANION_FILES).includes(path.basename(filePath)),
  );
  if (placeFilePaths.length === 0)
    throw new ImportError('Pass a CSV file, a GeoJSON file or a GTFS stops.txt.');

  const placesPath = path.join(dataDirectory, IMPORTED_PLACES_FILE);
  const existingList = replace ? undefined : await readPlaceList(placesPath);
  const credits = new Set([...(existingList?.credits ?? []), ...(options.credits ?? [])]);
  const collection = new PlaceCollection();
  existingList?.places.forEach((place) => collection.addPlace(place));

  for (const filePath of placeFilePaths) {
    const file = readFileWithProgress(filePath, options);
    const addedCount = file.places.filter((place) => collection.addPlace(place)).length;
    file.credits.forEach((credit) => credits.add(credit));
    log?.(`  ${file.rowCount} rows: ${addedCount} added, ${file.places.length - addedCount} duplicates`);
    formatSkipCounts(file.skipCounts).forEach((line) => log?.(`  ${line}`));
    if (file.credits.length === 0 && !options.credits?.length) {
      log?.('  The file names no source. If its licence requires a credit, pass --credit TEXT.');
    }
  }

  writePlaceList(placesPath, { credits: [...credits], places: collection.places });
  writePlaceList(path.join(dataDirectory, IMPORTED_AREAS_FILE), {
    credits: [...credits],
    places: collection.listAreas(),
  });
  if (credits.size > 0) log?.(`Credits: ${[...credits].join('; ')}`);
  log?.(`${collection.places.length} imported places in ${placesPath}`);
}
