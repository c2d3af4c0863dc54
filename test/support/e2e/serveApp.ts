import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { getLocalPorts, REPOSITORY_ROOT } from '@/dev/backend/environment';
import { assertPortsAvailable } from '@/dev/cli/prerequisites';
import { runProcess } from '@/dev/cli/supervisor';
import { LOOPBACK_HOST } from '@/dev/ports';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/e2e-app');
const FINGERPRINT_PATH = path.join(OUTPUT_DIRECTORY, 'fingerprint');
const SOURCE_DIRECTORIES = [
  ...['app', 'assets', 'components', 'config', 'constants', 'domain', 'features', 'hooks', 'locales'],
  ...['services', 'store', 'types', 'dev/app', 'dev/browser', 'dev/e2e'],
];

function calculateSourceFingerprint() {
  const sourcePaths = SOURCE_DIRECTORIES.filter(existsSync)
    .flatMap((directory) => readdirSync(directory, { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile() && !entry.parentPath.includes('.expo'))
    .map((entry) => path.join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const sourcePath of [
    ...sourcePaths,
    'dev/ports.ts',
    'functions/data/places/bengaluru.json',
    'app.json',
    'package-lock.json',
  ]) {
    hash.update(sourcePath).update(readFileSync(sourcePath));
  }
  return hash.digest('hex');
}

/** Exports the e2e entry, unless its sources are unchanged since the last export, and serves it. */
export async function serveE2eApp() {
  await assertPortsAvailable(['e2eApp'], LOOPBACK_HOST);
  const fingerprint = calculateSourceFingerprint();
  if (!existsSync(FINGERPRINT_PATH) || readFileSync(FINGERPRINT_PATH, 'utf8') !== fingerprint) {
    console.log('Exporting the e2e entry');
    const outputLines: string[] = [];
    await runProcess({
      name: 'expo export',
      command: [
        'expo',
        'export',
        '--platform=web',
        '--no-minify',
        '--max-workers=2',
        '--output-dir',
        OUTPUT_DIRECTORY,
        'dev/e2e',
      ],
      env: { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
      onLine: (line) => outputLines.push(line),
    }).catch((error) => {
      throw new Error([...outputLines, error.message].join('\n'));
    });
    writeFileSync(FINGERPRINT_PATH, fingerprint);
  }
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, etag: true }));
  await once(server.listen(getLocalPorts().e2eApp, LOOPBACK_HOST), 'listening');
}
