// Serves the real functions from one process, as a production instance does. The Functions emulator instead
// starts a worker for each concurrent request, and serves only one project.
import type { IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

import express, { type RequestHandler } from 'express';

import { createDevServices } from '@/dev/functions/devServices';
import { fakePaymentGateway } from '@/dev/payments/fakePaymentGateway';
import { LOOPBACK_HOST } from '@/dev/ports';
import { Transaction } from '@/functions/src/db/transaction';
import { createFunctions } from '@/functions/src/entrypoints/createFunctions';
import { DEFAULT_DATA_DIRECTORY } from '@/scripts/places/writePlaceList';
import { fakeGeoService } from '@/test/support/server/fakeGeoService';

import { CONTROL_HEADER, type CrashPoint, type ProcessControl } from './protocol';

let control: ProcessControl = { time: Date.now() };

function passCrashPoint(crashPoint: CrashPoint) {
  if (control.crashPoint === crashPoint) process.kill(process.pid, 'SIGKILL');
}

const { flushWrites } = Transaction.prototype;
Transaction.prototype.flushWrites = function () {
  passCrashPoint('beforeCommit');
  flushWrites.call(this);
};

const functions = createFunctions((app) => {
  const services = createDevServices(app, DEFAULT_DATA_DIRECTORY);
  return {
    ...services,
    clock: { now: () => control.time },
    geo: { ...services.geo, estimateRoute: fakeGeoService.estimateRoute },
    taskScheduler: {
      scheduleTask(request) {
        passCrashPoint('beforeTaskIsScheduled');
        return services.taskScheduler.scheduleTask(request);
      },
    },
    paymentGateway: {
      ...fakePaymentGateway,
      createOrder(order) {
        passCrashPoint('duringGatewayCall');
        return fakePaymentGateway.createOrder(order);
      },
    },
  };
});

const parserOptions = {
  limit: '32mb',
  verify: (request: IncomingMessage, _response: unknown, rawBody: Buffer) =>
    void Object.assign(request, { rawBody }),
};
const host = express().use(
  express.json(parserOptions),
  express.text(parserOptions),
  express.urlencoded({ ...parserOptions, extended: true }),
  express.raw({ ...parserOptions, type: '*/*' }),
);
host.use((request, response, next) => {
  control = JSON.parse(request.get(CONTROL_HEADER)!);
  const send = response.send.bind(response);
  response.send = (body) => {
    passCrashPoint('beforeResponse');
    return send(body);
  };
  next();
});
for (const [name, handler] of Object.entries(functions)) host.use(`/${name}`, handler as RequestHandler);

const listener = host.listen(0, LOOPBACK_HOST, () =>
  process.send!({ port: (listener.address() as AddressInfo).port, functionNames: Object.keys(functions) }),
);
process.on('disconnect', () => process.exit());
