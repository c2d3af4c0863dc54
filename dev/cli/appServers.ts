import { networkInterfaces } from 'node:os';

import waitOn from 'wait-on';

import { getLocalPorts, getLocalUrl } from '@/dev/backend/environment';
import { startProcess } from '@/dev/cli/supervisor';
import { LOOPBACK_HOST } from '@/dev/ports';

const EXPO_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };
const ROUTINE_LINES = [
  /^\s*$|^(Starting|Waiting on|Logs for|Networking has|Skipping|Web Bundled)|offline mode/,
  /React DevTools|Running application|"rootTag"|^Development-level warnings|^Performance optimizations/,
  // Leaflet's stylesheet refers to images that the map does not use; each gives a warning with an excerpt.
  /^\|/,
];

/** Serves the browser entry, and resolves when its bundle is built. */
export async function startBrowserApp(): Promise<void> {
  const port = getLocalPorts().browserApp;
  startProcess({
    name: 'Expo',
    command: ['expo', 'start', 'dev/browser', '--localhost', `--port=${port}`],
    // --localhost listens on the first address of "localhost", which must be 127.0.0.1.
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    onLine(line) {
      if (!ROUTINE_LINES.some((pattern) => pattern.test(line))) console.log(`[app] ${line}`);
    },
  });
  await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${port}`] });
  const html = await (await fetch(getLocalUrl('browserApp'))).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  await (await fetch(`${getLocalUrl('browserApp')}${bundlePath}`)).arrayBuffer();
}

export function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.LAN_ADDRESS ?? addresses.find((item) => item?.family === 'IPv4' && !item.internal)?.address;
  if (!address) throw new Error('This computer has no IPv4 address on a local network. Set LAN_ADDRESS.');
  return address;
}

/** Serves the phone entry. Expo takes over the terminal, where it shows the QR code. */
export function startPhoneApp(lanAddress: string): void {
  startProcess({
    name: 'Expo',
    command: ['expo', 'start', 'dev/phone', '--go', `--port=${getLocalPorts().phoneApp}`],
    env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  });
}
