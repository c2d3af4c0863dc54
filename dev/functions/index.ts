import path from 'node:path';

import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';

import { createDevServices } from '@/dev/functions/devServices';
import { FUNCTIONS_REGION } from '@/domain/api/operations';
import { createFunctions } from '@/functions/src/entrypoints/createFunctions';

// The bundle runs from dev/functions/lib.
const DATA_DIRECTORY = path.resolve(__dirname, '../../../functions/data');

const functions = createFunctions((app) => createDevServices(app, DATA_DIRECTORY));

/** The emulator never fires a schedule, so the task dispatcher posts the function's name here. */
const runScheduledFunction = onRequest({ region: FUNCTIONS_REGION }, async (request, response) => {
  const { data: functionName } = request.body as { data: string };
  await (functions[functionName] as ScheduleFunction).run({ scheduleTime: new Date().toISOString() });
  response.sendStatus(204);
});

module.exports = { ...functions, runScheduledFunction };
