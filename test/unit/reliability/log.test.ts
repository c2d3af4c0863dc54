import { write } from 'firebase-functions/logger';

import { OperationError } from '@/domain/api/errors';
import { addLogFields, runWithLog } from '@/functions/src/log';

jest.mock('firebase-functions/logger');

async function logFailedRequest(rideId: string, error: Error) {
  const request = runWithLog({ operation: 'endRide' }, async () => {
    addLogFields({ rideId });
    await Promise.resolve();
    throw error;
  });
  await expect(request).rejects.toBe(error);
  return jest
    .mocked(write)
    .mock.calls.flat()
    .filter((entry) => entry.rideId === rideId);
}

it('gives each of two concurrent requests its own rideId, and logs only a failure as an error', async () => {
  const [refusalEntries, failureEntries] = await Promise.all([
    logFailedRequest('first', new OperationError('not_found', 'no ride')),
    logFailedRequest('second', new Error('no connection')),
  ]);
  expect(refusalEntries).toMatchObject([{ severity: 'INFO', operation: 'endRide', outcome: 'not_found' }]);
  expect(failureEntries).toMatchObject([{ severity: 'ERROR' }, { severity: 'INFO', outcome: 'failed' }]);
});

it('redacts personal data in an error and its nested errors, and keeps the stack frames', async () => {
  const error = new AggregateError([new Error('+91 98450 12345 at 12.97561')], 'asha@example.com got 482913');
  const [{ stack_trace: stackTrace } = { stack_trace: '' }] = await logFailedRequest('third', error);
  expect(stackTrace).toContain('[address] got [code]');
  expect(stackTrace).toContain('[phone] at [position]');
  expect(stackTrace).toContain('log.test.ts');
});
