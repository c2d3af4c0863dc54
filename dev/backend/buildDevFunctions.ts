import { utimesSync, watchFile } from 'node:fs';
import path from 'node:path';

import * as esbuild from 'esbuild';

import { REPOSITORY_ROOT } from '@/dev/backend/environment';
import { registerCleanup } from '@/dev/cli/supervisor';
import { IMPORTED_PLACES_FILE } from '@/functions/src/gateways/geo/placeFiles';
import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';
import { buildTownList } from '@/scripts/places/buildTownList';
import { DEFAULT_DATA_DIRECTORY } from '@/scripts/places/writePlaceList';

const BUNDLE_PATH = path.join(REPOSITORY_ROOT, 'dev/functions/lib/index.js');

/** Bundles the dev functions entry. The emulator restarts its workers whenever the bundle changes. */
export async function buildDevFunctions({ shouldWatch }: { shouldWatch: boolean }): Promise<void> {
  buildTownList();
  const context = await esbuild.context(getFunctionsBuildOptions('dev/functions/index.ts', BUNDLE_PATH));
  registerCleanup(() => esbuild.stop());
  await context.rebuild();
  if (!shouldWatch) return;
  await context.watch();
  // Workers cache the places, so an import must restart them too.
  watchFile(
    path.join(DEFAULT_DATA_DIRECTORY, IMPORTED_PLACES_FILE),
    { interval: 1_000 },
    (current, previous) => {
      if (current.mtimeMs !== previous.mtimeMs) utimesSync(BUNDLE_PATH, new Date(), new Date());
    },
  );
}
