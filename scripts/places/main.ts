import { parseArgs } from 'node:util';

import { PLACE_KINDS } from '@/functions/src/gateways/geo/placeKinds';
import { parsePlaceKind } from '@/scripts/places/classifyRow';
import { importPlaces } from '@/scripts/places/importPlaces';
import { ImportError } from '@/scripts/places/placeRow';
import { DEFAULT_DATA_DIRECTORY } from '@/scripts/places/writePlaceList';
import { resolveArgumentPath } from '@/scripts/resolveArgumentPath';

const USAGE = `Usage: npm run places:import -- [OPTION…] FILE…

Adds the places in CSV, GTFS stops.txt and GeoJSON files (UTF-8, up to 100 MB each).

  --credit TEXT          attribution to show in the app; repeatable
  --kind KIND            kind of the rows that state none, such as metro_station
  --replace              discard the places of earlier imports
  --data-directory PATH  write there instead of functions/data`;

async function runImport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      credit: { type: 'string', multiple: true },
      kind: { type: 'string' },
      replace: { type: 'boolean' },
      'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) return console.log(USAGE);
  if (positionals.length === 0) throw new ImportError(`Name at least one file.\n\n${USAGE}`);
  const kind = parsePlaceKind(values.kind);
  if (values.kind && !kind) {
    throw new ImportError(
      `--kind must be one of ${Object.keys(PLACE_KINDS).join(', ')}, received ${values.kind}`,
    );
  }

  await importPlaces(positionals.map(resolveArgumentPath), {
    dataDirectory: resolveArgumentPath(values['data-directory']),
    credits: values.credit,
    kind,
    replace: values.replace,
    log: console.log,
  });
  console.log('Restart the development backend or deploy the functions to serve them.');
}

runImport().catch((error: Error) => {
  console.error(`Nothing was imported. ${error.message}`);
  process.exitCode = 1;
});
