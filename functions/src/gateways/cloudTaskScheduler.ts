import { createHash } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getFunctions } from 'firebase-admin/functions';

import { FUNCTIONS_REGION } from '@/domain/api/operations';
import type { Task, TaskScheduler } from '@/functions/src/gateways/types';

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
        await queue.enqueue(task, { id: hashedId, scheduleTime: new Date(runAt) });
      } catch (error) {
        if ((error as { code?: string }).code !== 'functions/task-already-exists') throw error;
      }
    },
  };
}
