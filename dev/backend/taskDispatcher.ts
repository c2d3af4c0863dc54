import { setTimeout as sleep } from 'node:timers/promises';

import { millisecondsInMinute } from 'date-fns/constants';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { postToFunction } from '@/dev/backend/postToFunction';
import { DEV_TASK_COLLECTION } from '@/dev/collections';
import type { Task } from '@/functions/src/gateways/types';

const MAX_ATTEMPT_COUNT = 5;
const RETRY_DELAY_MS = 1_000;
// A timer can fire a millisecond early, and a task must never run before runAt.
const TIMER_MARGIN_MS = 2;
const SCHEDULED_FUNCTIONS = ['runSweepJobs', 'runHourlyJobs'];

async function postWithRetries(functionName: string, data: unknown): Promise<void> {
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT; attempt += 1) {
    const response = await postToFunction(functionName, data).catch(() => null);
    if (response?.ok) return;
    await sleep(RETRY_DELAY_MS * attempt);
  }
  console.error(`[tasks] ${JSON.stringify(data)} failed ${MAX_ATTEMPT_COUNT} times`);
}

async function dispatchTask(snapshot: QueryDocumentSnapshot): Promise<void> {
  const { task, runAt } = snapshot.data() as { task: Task; runAt: number };
  await sleep(Math.max(0, runAt - Date.now() + TIMER_MARGIN_MS));
  await postWithRetries('handleTask', task);
  await snapshot.ref.delete();
}

/** Stands in for Cloud Tasks, whose emulator ignores scheduleTime. Returns a function that stops it. */
export function startTaskDispatcher(firestore: Firestore): () => void {
  return firestore.collection(DEV_TASK_COLLECTION).onSnapshot((snapshot) => {
    for (const { type, doc } of snapshot.docChanges()) {
      if (type === 'added') dispatchTask(doc).catch(console.error);
    }
  });
}

/** Stands in for Cloud Scheduler: fires every scheduled function once a minute. Returns a function that stops it. */
export function startScheduler(): () => void {
  async function fireFunctions(): Promise<void> {
    for (const name of SCHEDULED_FUNCTIONS) await postWithRetries('runScheduledFunction', name);
  }
  const timer = setInterval(() => void fireFunctions(), millisecondsInMinute);
  return () => clearInterval(timer);
}
