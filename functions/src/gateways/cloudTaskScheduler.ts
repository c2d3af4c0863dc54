import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { initializeApp } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';

import { FUNCTIONS_REGION } from '@/domain/api/operations';
import type { Task, TaskScheduler } from '@/functions/src/gateways/types';

const ENQUEUE_TIMEOUT_MS = 5_000;

/** The SDK sets no timeout on `enqueue`, and a booking's response waits for it. */
async function rejectAfterTimeout(): Promise<never> {
  await sleep(ENQUEUE_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`Cloud Tasks did not respond in ${ENQUEUE_TIMEOUT_MS} ms`);
}

/** Tasks invoke handleTask as `serviceAccountEmail`. */
export function createCloudTaskScheduler(serviceAccountEmail: string): TaskScheduler {
  // Without serviceAccountId the SDK asks the metadata server for it, even in the emulator.
  const app = initializeApp({ serviceAccountId: serviceAccountEmail }, 'tasks');
  const queue = getFunctions(app).taskQueue<Task>(`locations/${FUNCTIONS_REGION}/functions/handleTask`);
  return {
    async scheduleTask({ id, task, runAt }) {
      try {
        // Cloud Tasks needs uniformly distributed ids; sequential ones raise its latency.
        const hashedId = createHash('sha256').update(id).digest('hex');
        await Promise.race([
          queue.enqueue(task, { id: hashedId, scheduleTime: new Date(runAt) }),
          rejectAfterTimeout(),
        ]);
      } catch (error) {
        if ((error as { code?: string }).code !== 'functions/task-already-exists') throw error;
      }
    },
  };
}
