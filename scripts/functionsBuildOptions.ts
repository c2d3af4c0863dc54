import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { dependencies } from '@/functions/package.json';

/** Bundles `entryFile` with everything except the packages that functions/package.json installs. */
export function getFunctionsBuildOptions(entryFile: string, outputFile: string): BuildOptions {
  return {
    absWorkingDir: path.resolve(__dirname, '..'),
    entryPoints: [entryFile],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    charset: 'utf8',
    sourcemap: true,
    sourcesContent: false,
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
