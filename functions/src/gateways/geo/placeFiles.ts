import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { mergePlaceLists } from '@/functions/src/gateways/geo/mergePlaceLists';
import { isAreaKind } from '@/functions/src/gateways/geo/placeKinds';
import type { PlaceList, PlaceRecord } from '@/functions/src/gateways/geo/placeList';

/** Paths relative to the data directory. */
export const BUNDLED_PLACES_DIRECTORY = 'places';
export const IMPORTED_PLACES_FILE = 'imported/places.json';
export const IMPORTED_AREAS_FILE = 'imported/areas.json';

/** Returns an empty list if `filePath` does not exist. */
export async function readPlaceList(filePath: string): Promise<PlaceList> {
  if (!existsSync(filePath)) return { credits: [], places: [] };
  return JSON.parse(await readFile(filePath, 'utf8')) as PlaceList;
}

async function loadWithBundledLists(dataDirectory: string, importedFile: string): Promise<PlaceList> {
  const bundledFiles = (await readdir(path.join(dataDirectory, BUNDLED_PLACES_DIRECTORY)))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.join(BUNDLED_PLACES_DIRECTORY, fileName));
  return mergePlaceLists(
    await Promise.all(
      [...bundledFiles, importedFile].map((file) => readPlaceList(path.join(dataDirectory, file))),
    ),
  );
}

export function loadPlaces(dataDirectory: string): Promise<PlaceList> {
  return loadWithBundledLists(dataDirectory, IMPORTED_PLACES_FILE);
}

/** Loads towns and localities without reading IMPORTED_PLACES_FILE, which can be large. */
export async function loadAreas(dataDirectory: string): Promise<PlaceRecord[]> {
  const { places } = await loadWithBundledLists(dataDirectory, IMPORTED_AREAS_FILE);
  return places.filter(({ kind }) => isAreaKind(kind));
}
