import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { getFunctionsBuildOptions } from '@/scripts/functionsBuildOptions';

import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = '.cache/release-app';
const EXPORT_TIMEOUT_MS = 900_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|test|bench|node_modules\/(leaflet|react-native-web))\//;

describe('app bundles', () => {
  // Minification and bytecode do not change which modules a bundle contains.
  beforeAll(
    () =>
      runExpo(
        'export',
        ...['--platform=android', '--platform=ios', '--source-maps', '--no-minify', '--no-bytecode'],
        ...['--max-workers=2', `--output-dir=${OUTPUT_DIRECTORY}`],
      ),
    EXPORT_TIMEOUT_MS,
  );

  it.each(['android', 'ios'])('%s contains the real map and no development or server code', (platform) => {
    const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
    const sources: string[] = readdirSync(directory)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);

    expect(sources).toContain('/app/registerApp.tsx');
    expect(sources).toContainEqual(expect.stringContaining('/node_modules/react-native-maps/'));
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
    expect(sources.filter((source) => source.startsWith('/functions/'))).toEqual([]);
  });
});

describe('functions bundle', () => {
  it('contains no development code', async () => {
    const { metafile } = await build({
      ...getFunctionsBuildOptions('functions/src/index.ts', 'functions/lib/index.js'),
      metafile: true,
      write: false,
    });
    const sources = Object.keys(metafile.inputs);

    expect(sources).toContain('functions/src/index.ts');
    expect(sources.filter((source) => DEVELOPMENT_SOURCE.test(source))).toEqual([]);
  });
});
