import { randomUUID } from 'node:crypto';

import { getEmulatorAdmin } from '@/dev/backend/admin';
import { fakeCallMasking } from '@/dev/functions/fakeGateways';
import { fakePaymentGateway } from '@/dev/payments/fakePaymentGateway';
import { DEFAULT_DURATIONS } from '@/domain/durations';
import type { ServerServices } from '@/functions/src/context';
import type { CallMaskingService, SmsMessage, TaskScheduler } from '@/functions/src/gateways/types';
import { runTask } from '@/functions/src/operations/backgroundJobs';

import { createServerHarness } from './createServerHarness';
import { fakeGeoService } from './fakeGeoService';

function createManualClock() {
  // The rules compare with the real time, so the clock starts there.
  let time = Date.now();
  return {
    now: () => time,
    set: (newTime: number) => void (time = newTime),
    /** Runs no task; `advanceTime` does. */
    advance: (durationMs: number) => void (time += durationMs),
  };
}

function createManualTaskScheduler() {
  const scheduledIds = new Set<string>();
  const pendingTasks: Parameters<TaskScheduler['scheduleTask']>[0][] = [];
  const taskScheduler: TaskScheduler = {
    async scheduleTask(request) {
      if (scheduledIds.has(request.id)) return;
      scheduledIds.add(request.id);
      pendingTasks.push(request);
      pendingTasks.sort((first, second) => first.runAt - second.runAt);
    },
  };
  return { taskScheduler, pendingTasks };
}

/** Returns the real handlers on an empty emulator project of their own, with a clock that only the test moves. */
export function createTestServer(overrides: Partial<ServerServices> = {}) {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const clock = createManualClock();
  const { taskScheduler, pendingTasks } = createManualTaskScheduler();
  const smsMessages: SmsMessage[] = [];
  const callRequests: Parameters<CallMaskingService['createSession']>[0][] = [];

  const harness = createServerHarness(getEmulatorAdmin(projectId).app, {
    clock,
    durations: DEFAULT_DURATIONS,
    geo: fakeGeoService,
    smsGateway: { sendMessage: async (message) => void smsMessages.push(message) },
    paymentGateway: fakePaymentGateway,
    callMasking: {
      createSession(request) {
        callRequests.push(request);
        return fakeCallMasking.createSession(request);
      },
    },
    taskScheduler,
    sharePageUrl: 'https://example.com/share',
    ...overrides,
  });

  /** Moves the clock forward, and runs each task at its own time on the way. */
  async function advanceTime(durationMs: number) {
    const endTime = clock.now() + durationMs;
    while (pendingTasks[0] && pendingTasks[0].runAt <= endTime) {
      const { task, runAt } = pendingTasks.shift()!;
      clock.set(Math.max(clock.now(), runAt));
      await runTask(harness.context, task);
    }
    clock.set(endTime);
  }

  return { ...harness, projectId, clock, advanceTime, pendingTasks, smsMessages, callRequests };
}

export type TestServer = ReturnType<typeof createTestServer>;
