import { isUtf8 } from 'node:buffer';
import { readFileSync, statSync } from 'node:fs';

import { ImportError } from '@/scripts/places/placeRow';

const BYTES_PER_MB = 1_000_000;
export const MAX_FILE_BYTES = 100 * BYTES_PER_MB;

export function readTextFile(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new ImportError('the file does not exist.');
  if (!stats.isFile()) throw new ImportError('not a regular file. For a GTFS feed, pass its stops.txt.');
  if (stats.size > MAX_FILE_BYTES) {
    throw new ImportError(
      `the file is too large: ${Math.ceil(stats.size / BYTES_PER_MB)} MB, and the size limit is ` +
        `${MAX_FILE_BYTES / BYTES_PER_MB} MB. Export fewer columns or a smaller area.`,
    );
  }
  const bytes = readFileSync(filePath);
  // ASCII text in UTF-16 is valid UTF-8 with a NUL after each character.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw new ImportError(
      'the file is not UTF-8 text. Save the file as "CSV UTF-8" or convert it with iconv.',
    );
  }
  return new TextDecoder().decode(bytes);
}
