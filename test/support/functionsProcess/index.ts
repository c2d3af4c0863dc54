import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { createUnsignedIdToken } from '@/dev/backend/createUnsignedIdToken';
import { signFakeCallback } from '@/dev/payments/fakePaymentGateway';
import {
  getCallableName,
  type OperationInput,
  type OperationName,
  type OperationResult,
} from '@/domain/api/operations';
import { SIGNATURE_HEADER } from '@/functions/src/gateways/signedRequest';
import type { PaymentResult } from '@/functions/src/gateways/types';
import type { TestServer } from '@/test/support/server';

import { CONTROL_HEADER, type CrashPoint } from './protocol';

interface HttpRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
}

/** Runs the deployed entry points in a child process, on the project and clock of `server`, for one test file. */
export function setUpFunctionsProcess(server: TestServer) {
  const logLines: string[] = [];
  let requestCount = 0;
  let child: ChildProcess;
  let address: { port: number; functionNames: string[] };
  let crashPoint: CrashPoint | undefined;

  async function startProcess() {
    child = fork(path.join(__dirname, 'main.ts'), {
      execArgv: ['--import=tsx'],
      env: { ...process.env, FIREBASE_CONFIG: JSON.stringify({ projectId: server.projectId }) },
      silent: true,
    });
    for (const input of [child.stdout!, child.stderr!])
      createInterface({ input }).on('line', (line) => logLines.push(line));
    address = await new Promise((resolve, reject) => {
      child.once('message', (message) => resolve(message as typeof address));
      child.once('close', () => reject(new Error(`the functions process exited: ${logLines.join('\n')}`)));
    });
  }

  beforeAll(startProcess);
  afterAll(() => void child.kill());

  async function sendRequest(urlPath: string, { method = 'POST', headers, body }: HttpRequest) {
    requestCount += 1;
    const control = JSON.stringify({ time: server.clock.now(), crashPoint });
    const response = await fetch(`http://127.0.0.1:${address.port}/${urlPath}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Connection: 'close',
        [CONTROL_HEADER]: control,
        ...headers,
      },
      body,
      redirect: 'manual',
    });
    return { status: response.status, text: await response.text() };
  }

  /** `outcome` is `ok`, the ErrorCode of a refusal, or else the callable's status, such as `INTERNAL`. */
  async function sendCallableRequest(uid: string | null, callableName: string, dataJson: string) {
    const { text } = await sendRequest(callableName, {
      headers: uid ? { Authorization: `Bearer ${createUnsignedIdToken(uid, server.projectId)}` } : {},
      body: `{"data":${dataJson}}`,
    });
    const { result, error } = JSON.parse(text);
    return { outcome: String(error ? (error.details?.code ?? error.status) : 'ok'), result };
  }

  return {
    logLines,
    sendRequest,
    sendCallableRequest,
    getRequestCount: () => requestCount,
    listFunctionNames: () => address.functionNames,
    callOperation<Name extends OperationName>(
      user: { uid: string } | null,
      operation: Name,
      input: OperationInput<Name>,
    ): Promise<{ outcome: string; result: OperationResult<Name> }> {
      return sendCallableRequest(
        user?.uid ?? null,
        getCallableName(operation),
        JSON.stringify({ operation, input }),
      );
    },
    async sendCallback(
      { orderId, amount }: Omit<PaymentResult, 'outcome'>,
      outcome: PaymentResult['outcome'],
    ) {
      const { rawBody, signature } = signFakeCallback({ orderId, amount, outcome });
      const request = { headers: { [SIGNATURE_HEADER]: signature }, body: rawBody.toString() };
      return JSON.parse((await sendRequest('handlePaymentCallback', request)).text) as { outcome: string };
    },
    /** Kills the process when the request of `send` reaches `point`, and starts a new one. */
    async crashDuringRequest(point: CrashPoint, send: () => Promise<unknown>) {
      const exitEvent = once(child, 'exit');
      crashPoint = point;
      try {
        await expect(send()).rejects.toThrow('fetch failed');
      } finally {
        crashPoint = undefined;
      }
      expect((await exitEvent)[1]).toBe('SIGKILL');
      await startProcess();
    },
  };
}

export type FunctionsProcess = ReturnType<typeof setUpFunctionsProcess>;
