import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT } from '@/dev/backend/environment';
import { OPERATIONS, type OperationName } from '@/domain/api/operations';
import { operatorActionOperations, operatorReadOperations } from '@/domain/api/operatorOperations';
import { listAuditActions } from '@/test/support/operator';
import { createTestServer, type TestServer, type TestUser } from '@/test/support/server';

const OPERATOR_OPERATION_NAMES = (Object.keys(OPERATIONS) as OperationName[]).filter(
  (name) => OPERATIONS[name].access === 'operator',
);

/** Input is validated after access, so `invalid_input` shows that the caller was authorised. */
async function expectEveryOperationToFail(call: TestUser['call'], code: string) {
  for (const name of OPERATOR_OPERATION_NAMES) {
    const error = await call(name, { unknownField: 1 } as never).catch((reason: unknown) => reason);
    expect([name, error]).toMatchObject([name, { code }]);
  }
}

function runScript({ projectId }: TestServer, script: string, ...parameters: string[]) {
  return promisify(execFile)('npm', ['run', '--silent', script, '--', ...parameters], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, GOOGLE_CLOUD_PROJECT: projectId },
  });
}

it('gives every console operation operator access', () => {
  expect(OPERATOR_OPERATION_NAMES).toEqual(
    expect.arrayContaining(Object.keys({ ...operatorReadOperations, ...operatorActionOperations })),
  );
});

it('refuses every operator operation for every other caller', async () => {
  const server = createTestServer();
  await expectEveryOperationToFail(server.callSignedOut, 'unauthenticated');
  for (const user of [await server.createUser(), await server.createRider(), await server.createDriver()]) {
    await expectEveryOperationToFail(user.call, 'forbidden');
  }
});

it('allows every operator operation after operator:grant, and none after operator:revoke', async () => {
  const server = createTestServer();
  const user = await server.createRider();

  const { stdout } = await runScript(
    server,
    'operator:grant',
    '+91',
    user.phone.slice(3, 8),
    user.phone.slice(8),
  );
  expect(stdout).toContain(`Asha Rao (${user.phone}) is an operator`);
  await expectEveryOperationToFail(user.call, 'invalid_input');

  await runScript(server, 'operator:revoke', user.phone);
  await expectEveryOperationToFail(user.call, 'forbidden');
  expect(await listAuditActions(server)).toEqual(['operatorGranted', 'operatorRevoked']);
});

it.each([
  ['12345', 'PHONE must be an Indian mobile number'],
  ['9876543210', 'sign up in the app first'],
])('fails operator:grant for %s', async (phone, message) => {
  await expect(runScript(createTestServer(), 'operator:grant', phone)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});
