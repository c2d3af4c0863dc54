import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { PlaceList } from '@/functions/src/gateways/geo/placeList';

export const DEFAULT_DATA_DIRECTORY = path.resolve(__dirname, '../../functions/data');

/** Writes one place a line, for readable diffs, and replaces `filePath` atomically. */
export function writePlaceList(filePath: string, { credits, places }: PlaceList): void {
  const lines = places.map((place) => JSON.stringify(place)).join(',\n');
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, `{"credits":${JSON.stringify(credits)},"places":[\n${lines}\n]}\n`);
  renameSync(temporaryPath, filePath);
}
