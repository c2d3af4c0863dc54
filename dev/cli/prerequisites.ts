import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { getLocalPorts, getPortOffset } from '@/dev/backend/environment';
import type { PortName } from '@/dev/ports';

export function assertBackendPrerequisites(): void {
  const problems: string[] = [];
  // macOS has a `java` launcher even without a runtime, so finding it on PATH is not enough.
  if (spawnSync('java', ['-version']).status !== 0) {
    problems.push('Java was not found. The Firestore emulator needs Java 17 or later.');
  }
  if (!which.sync('firebase', { nothrow: true })) {
    problems.push('The Firebase CLI was not found. Install it with: npm install -g firebase-tools@14');
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

export async function assertPortsAvailable(names: readonly PortName[], host: string): Promise<void> {
  for (const name of names) {
    const port = getLocalPorts()[name];
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (cause) {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or shift every port with ` +
          `PORT_OFFSET=${getPortOffset() + 100}.`,
        { cause },
      );
    }
    await once(server.close(), 'close');
  }
}

const CHROMIUM_EXECUTABLES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_EXECUTABLES;
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`Chromium was not found as ${candidates.join(', ')}. Install it or set CHROMIUM_PATH.`);
  }
  return executablePath;
}
