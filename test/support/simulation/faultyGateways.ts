import { fakePaymentGateway } from '@/dev/payments/fakePaymentGateway';
import type { ServerServices } from '@/functions/src/context';
import type { Task } from '@/functions/src/gateways/types';

import { createFaultSource, type FaultCounts, type FaultSource } from './faults';
import type { Process, Scheduler } from './scheduler';

const MAX_TASK_ATTEMPT_COUNT = 5;

class InjectedError extends Error {}

export function createFaultyGateways(
  seed: number,
  faultCounts: FaultCounts,
  scheduler: Scheduler,
  deliverTask: (task: Task) => Promise<void>,
): Partial<ServerServices> {
  const matchingRandom = createFaultSource(seed + 1_000_001, faultCounts);
  const paymentRandom = createFaultSource(seed + 1_000_002, faultCounts);
  // The sweep schedules SMS tasks concurrently, in no fixed order, so they must not share a generator.
  const smsRandom = createFaultSource(seed + 1_000_003, faultCounts);
  const scheduledIds = new Set<string>();

  function drawTaskDelays(random: FaultSource) {
    if (random.drawFault('taskLost')) return [];
    const repeatDelays = random.drawFault('taskRepeated') ? [random.drawInteger(0, 20_000)] : [];
    if (random.drawFault('taskLate')) return [random.drawInteger(1_000, 40_000), ...repeatDelays];
    return [random.drawFault('taskEarly') ? -random.drawInteger(1, 50) : 0, ...repeatDelays];
  }

  /** Retries as the queue does. Any error that was not injected ends the simulation. */
  async function* deliverWithRetries(task: Task): Process {
    for (let attemptIndex = 0; attemptIndex < MAX_TASK_ATTEMPT_COUNT; attemptIndex += 1) {
      try {
        return await deliverTask(task);
      } catch (error) {
        if (!(error instanceof InjectedError)) throw error;
      }
      yield 1_000 * 2 ** attemptIndex;
    }
  }

  return {
    taskScheduler: {
      async scheduleTask({ id, task, runAt }) {
        if (scheduledIds.has(id)) return;
        scheduledIds.add(id);
        for (const delayMs of drawTaskDelays(task.name === 'advanceMatching' ? matchingRandom : smsRandom)) {
          scheduler.startProcess(deliverWithRetries(task), runAt - scheduler.now() + delayMs);
        }
      },
    },
    smsGateway: {
      async sendMessage() {
        if (smsRandom.drawFault('gatewayFailed')) throw new InjectedError('injected SMS gateway failure');
      },
    },
    paymentGateway: {
      ...fakePaymentGateway,
      async createOrder(order) {
        if (paymentRandom.drawFault('gatewaySlow'))
          await scheduler.runFor(paymentRandom.drawInteger(1_000, 10_000));
        if (paymentRandom.drawFault('gatewayFailed'))
          throw new InjectedError('injected payment gateway failure');
        return fakePaymentGateway.createOrder(order);
      },
    },
  };
}
