import { parseArgs } from 'node:util';

import { assertEmulatorsCanStart, ALL_EMULATORS } from '@/dev/backend/emulators';
import { getLocalUrl } from '@/dev/backend/environment';
import { startBackend } from '@/dev/backend/startBackend';
import { findLanAddress, startBrowserApp, startPhoneApp } from '@/dev/cli/appServers';
import { assertPortsAvailable } from '@/dev/cli/prerequisites';
import { runSupervised, startProcess, waitForShutdown } from '@/dev/cli/supervisor';
import { LOOPBACK_HOST } from '@/dev/ports';
import { TEST_LOGINS } from '@/dev/seed/testLogins';
import { formatPhoneNumber } from '@/domain/account/phone';

const ALL_INTERFACES_HOST = '0.0.0.0';

/** Resolves when the simulator has created the test logins. */
function startSimulator(): Promise<void> {
  return new Promise((resolve) => {
    startProcess({
      name: 'The simulator',
      command: [process.execPath, '--import=tsx', 'dev/simulator/main.ts'],
      onLine: (line) => (line === 'simulator ready' ? resolve() : console.log(`[simulator] ${line}`)),
    });
  });
}

function printInstructions(): void {
  console.log(`\nTipahi is running at ${getLocalUrl('browserApp')}\n\nTest logins:`);
  for (const { label, phone } of TEST_LOGINS) console.log(`  ${label.padEnd(10)}${formatPhoneNumber(phone)}`);
  console.log('\nSign-in codes appear here, and beside the app in a wide window. Ctrl-C stops everything.\n');
}

runSupervised(async () => {
  const { values } = parseArgs({ options: { phone: { type: 'boolean' } } });
  const lanAddress = values.phone ? findLanAddress() : null;
  const host = lanAddress ? ALL_INTERFACES_HOST : LOOPBACK_HOST;
  if (lanAddress) process.env.DEV_CHECKOUT_HOST = lanAddress;
  await assertEmulatorsCanStart(ALL_EMULATORS, host);
  await assertPortsAvailable(lanAddress ? ['browserApp', 'phoneApp'] : ['browserApp'], host);

  console.log('Starting the emulators and building the app. The first start takes about a minute.');
  await Promise.all([startBackend({ host, isInteractive: true }).then(startSimulator), startBrowserApp()]);
  printInstructions();
  if (lanAddress) startPhoneApp(lanAddress);
  await waitForShutdown();
});
