import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  getLocalPorts,
  getPortOffset,
  REPOSITORY_ROOT,
  setEmulatorEnvironment,
} from '@/dev/backend/environment';
import { assertBackendPrerequisites, assertPortsAvailable } from '@/dev/cli/prerequisites';
import { registerCleanup, startProcess } from '@/dev/cli/supervisor';
import { DEV_PROJECT_ID, LOOPBACK_HOST } from '@/dev/ports';
import baseConfig from '@/firebase.dev.json';

export const ALL_EMULATORS = ['auth', 'firestore', 'functions'] as const;
export type EmulatorName = (typeof ALL_EMULATORS)[number];

interface EmulatorOptions {
  names: readonly EmulatorName[];
  host?: string;
  /** Replaces the dev functions entry. */
  functionsDirectory?: string;
}

const INTERNAL_EMULATORS = ['hub', 'logging', 'eventarc', 'tasks'] as const;

const READY_LINE = /All emulators ready/;
const ROUTINE_LINES = [
  /^\s*$|[│┌├└]/,
  /"severity":"INFO"/,
  /^[i✔] (?!.*downloading)/i,
  /verification passed|Emulator (UI|Hub)|reserved ports|Issues\? Report|Env variable override|Java version < 21/,
  /emulators are not running|"node" version|function ignored because the pubsub|CLI MOTD/,
];

// A small heap, one collector thread and the quick compiler keep the Firestore emulator near 500 MB.
const JAVA_OPTIONS = '-Xmx1g -XX:+UseSerialGC -XX:TieredStopAtLevel=1';

/** The CLI reads ports only from its config file, which must be in the directory that holds the rules. */
function writeEmulatorConfig(host: string, functionsDirectory: string): string {
  const ports = getLocalPorts();
  const emulators = {
    ...baseConfig.emulators,
    ...Object.fromEntries(
      INTERNAL_EMULATORS.map((name) => [name, { host: LOOPBACK_HOST, port: ports[name] }]),
    ),
    auth: { host, port: ports.auth },
    functions: { host, port: ports.functions },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
  };
  const configPath = path.join(REPOSITORY_ROOT, `firebase.${getPortOffset()}.generated.json`);
  const source = path.relative(REPOSITORY_ROOT, path.resolve(REPOSITORY_ROOT, functionsDirectory));
  const functions = { ...baseConfig.functions, source };
  writeFileSync(configPath, JSON.stringify({ ...baseConfig, functions, emulators }));
  registerCleanup(() => rmSync(configPath, { force: true }));
  return configPath;
}

export async function assertEmulatorsCanStart(names: readonly EmulatorName[], host: string): Promise<void> {
  assertBackendPrerequisites();
  await assertPortsAvailable([...names, 'firestoreWebsocket'], host);
  await assertPortsAvailable(INTERNAL_EMULATORS, LOOPBACK_HOST);
}

/** Starts the emulators in `names` on `host`, and resolves when they accept requests. */
export async function startEmulators({
  names,
  host = LOOPBACK_HOST,
  functionsDirectory = baseConfig.functions.source,
}: EmulatorOptions): Promise<void> {
  await assertEmulatorsCanStart(names, host);
  const configPath = writeEmulatorConfig(host, functionsDirectory);
  const logDirectory = path.join(REPOSITORY_ROOT, '.cache', `emulators-${getPortOffset()}`);
  mkdirSync(logDirectory, { recursive: true });
  // The hub's locator file in TMPDIR is named by project id alone, so each backend needs its own TMPDIR.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tipahi-'));
  registerCleanup(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

  await new Promise<void>((resolve) => {
    startProcess({
      name: 'The Firebase CLI',
      command: [
        'firebase',
        'emulators:start',
        `--only=${names.join(',')}`,
        `--project=${DEV_PROJECT_ID}`,
        `--config=${configPath}`,
      ],
      cwd: logDirectory,
      env: {
        TMPDIR: temporaryDirectory,
        JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? JAVA_OPTIONS,
        // Each concurrent request occupies one worker process of about 130 MB.
        FUNCTIONS_EMULATOR_PARALLEL: process.env.FUNCTIONS_EMULATOR_PARALLEL ?? '4',
        // Discover the functions through a file instead of a server on a random port.
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '90',
        METADATA_SERVER_DETECTION: 'none',
        NO_UPDATE_NOTIFIER: '1',
      },
      onLine: (line) => {
        if (READY_LINE.test(line)) resolve();
        if (!ROUTINE_LINES.some((pattern) => pattern.test(line))) console.log(`[emulators] ${line}`);
      },
    });
  });
  setEmulatorEnvironment();
}
