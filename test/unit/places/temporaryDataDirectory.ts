import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEFAULT_DATA_DIRECTORY } from '@/scripts/places/writePlaceList';

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** Returns a data directory with the curated places and default settings, whatever the project has imported. */
export function createDataDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'tipahi-places-'));
  directories.push(directory);
  cpSync(
    path.join(DEFAULT_DATA_DIRECTORY, 'places/bengaluru.json'),
    path.join(directory, 'places/bengaluru.json'),
  );
  writeInputFile(directory, 'routeSettings.json', '{}');
  return directory;
}

export function writeInputFile(directory: string, fileName: string, content: string | Buffer) {
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}
