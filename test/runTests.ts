import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startEmulators } from '@/dev/backend/emulators';
import { getPortOffset } from '@/dev/backend/environment';
import { startBackend } from '@/dev/backend/startBackend';
import { findChromium } from '@/dev/cli/prerequisites';
import { runProcess, runSupervised } from '@/dev/cli/supervisor';
import { TEST_PORT_OFFSET } from '@/dev/ports';

import { serveE2eApp } from './support/e2e/serveApp';

const SUITES = ['unit', 'native', 'release', 'rules', 'integration', 'e2e'] as const;
type Suite = (typeof SUITES)[number];

function getSuite(testPath: string): Suite {
  const [directory] = path.relative(__dirname, testPath).split(path.sep);
  const suite = SUITES.find((name) => name === directory);
  if (!suite || !existsSync(testPath)) {
    throw new Error(`Expected a file or directory in test/{${SUITES.join(',')}}, received "${testPath}"`);
  }
  return suite;
}

runSupervised(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { title: { type: 'string', short: 't' }, screenshots: { type: 'boolean' } },
  });
  const defaultSuites = values.screenshots ? ['e2e'] : SUITES;
  const testPaths = positionals.length > 0 ? positionals : defaultSuites.map((suite) => `test/${suite}`);
  const selectPaths = (...suites: Suite[]) => testPaths.filter((item) => suites.includes(getSuite(item)));
  const isSelected = (suite: Suite) => selectPaths(suite).length > 0;

  const failures: string[] = [];
  const recordFailure = (error: Error) => void failures.push(error.message);

  async function runJest(...suites: Suite[]) {
    if (!suites.some(isSelected)) return;
    const options = [`--maxWorkers=${positionals.length > 0 ? 1 : 2}`];
    if (values.title) options.push('--testNamePattern', values.title);
    await runProcess({
      name: `Jest (${suites.filter(isSelected).join(', ')})`,
      command: ['jest', ...selectPaths(...suites), ...options],
    }).catch(recordFailure);
  }

  async function runPlaywright(project?: 'real-time' | 'journeys') {
    if (!isSelected('e2e')) return;
    await runProcess({
      name: `Playwright (${project ?? 'e2e'})`,
      command: [
        'playwright',
        'test',
        ...selectPaths('e2e'),
        ...(project ? [`--project=${project}`, '--pass-with-no-tests'] : []),
        ...(values.title ? ['--grep', values.title] : []),
      ],
      env: values.screenshots ? { SCREENSHOT_DIRECTORY: 'screenshots' } : {},
    }).catch(recordFailure);
  }

  process.env.PORT_OFFSET = String(getPortOffset() + TEST_PORT_OFFSET);
  if (isSelected('e2e')) findChromium();
  await runJest('unit', 'native', 'release');

  if (isSelected('e2e')) await Promise.all([startBackend({ isInteractive: false }), serveE2eApp()]);
  else if (isSelected('integration')) await startEmulators({ names: ['auth', 'firestore'] });
  else if (isSelected('rules')) await startEmulators({ names: ['firestore'] });
  if (isSelected('integration')) {
    await Promise.all([runJest('rules', 'integration'), runPlaywright('real-time')]);
    await runPlaywright('journeys');
  } else {
    await runJest('rules');
    await runPlaywright();
  }

  if (failures.length > 0) throw new Error(failures.join('\n'));
});
