import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startEmulators } from '@/dev/backend/emulators';
import { getPortOffset } from '@/dev/backend/environment';
import { registerCleanup, runProcess, runSupervised } from '@/dev/cli/supervisor';
import { TEST_PORT_OFFSET } from '@/dev/ports';

/** Each replaces the first `condition` in the collection's rules with `true`. */
const MUTATIONS: [collection: string, condition: string, testName: string][] = [
  ['users', "changedKeys.hasOnly(['name', 'email', 'language'])", 'account'],
  ['driverProfiles', 'request.resource.data.lastSeenAt == request.time', 'positions'],
  ['pings', 'ride.driverId == ping.driverId', 'positions'],
  ['pings', 'request.resource.data == resource.data', 'positions'],
  ['rideOtps', 'isUser(resource.data.riderId)', 'rides'],
  ['rides', 'isVisibleToDriver(resource.data)', 'rides'],
  ['wallets', 'isUser(uid)', 'money'],
  ['messages', 'isUser(request.resource.data.senderId)', 'messaging'],
  ['messages', 'isChatOpen(getRide(request.resource.data))', 'messaging'],
  ['recentPlaces', '(resource == null || isUser(resource.data.userId))', 'places'],
];

function weakenCondition(rules: string, collection: string, condition: string) {
  const block = new RegExp(`match /${collection}/.*?\\n {4}}`, 's').exec(rules)?.[0];
  if (!block?.includes(condition)) throw new Error(`the rules of ${collection} do not contain ${condition}`);
  return rules.replace(block, () => block.replace(condition, 'true'));
}

runSupervised(async () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const directory = mkdtempSync(path.join(tmpdir(), 'tipahi-rules-'));
  const [rulesPath, reportPath] = [
    path.join(directory, 'firestore.rules'),
    path.join(directory, 'report.json'),
  ];
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));

  async function countFailedTests(testedRules: string, testPath: string): Promise<number> {
    writeFileSync(rulesPath, testedRules);
    rmSync(reportPath, { force: true });
    // Jest exits with 1 when a test fails, which the report shows too.
    await runProcess({
      name: 'Jest',
      command: ['jest', testPath, '--json', `--outputFile=${reportPath}`],
      env: { RULES_PATH: rulesPath },
      onLine() {},
    }).catch(() => {});
    const { numFailedTests, numPassedTests } = JSON.parse(readFileSync(reportPath, 'utf8'));
    if (numPassedTests === 0) throw new Error(`no test in ${testPath} passed, so the rules did not load`);
    return numFailedTests;
  }

  process.env.PORT_OFFSET = String(getPortOffset() + TEST_PORT_OFFSET);
  await startEmulators({ names: ['firestore'] });
  if ((await countFailedTests(rules, 'test/rules')) > 0)
    throw new Error('the unchanged rules fail their tests');

  let undetectedCount = 0;
  for (const [collection, condition, testName] of MUTATIONS) {
    const failedCount = await countFailedTests(
      weakenCondition(rules, collection, condition),
      `test/rules/${testName}.test.ts`,
    );
    console.log(`${failedCount} tests fail without ${collection}: ${condition}`);
    if (failedCount === 0) undetectedCount += 1;
  }
  if (undetectedCount > 0)
    throw new Error(`${undetectedCount} of ${MUTATIONS.length} mutations failed no test`);
});
