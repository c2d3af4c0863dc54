import type { ServerContext } from '@/functions/src/context';
import type { Task } from '@/functions/src/gateways/types';
import { runDeletionJobs } from '@/functions/src/operations/deletion/runDeletionJobs';
import { startDeletionJobs } from '@/functions/src/operations/deletion/startDeletionJobs';
import { sweepStaleDrivers } from '@/functions/src/operations/drivers/sweepStaleDrivers';
import { advanceMatching } from '@/functions/src/operations/matching/advanceMatching';
import { expirePaymentOrders, settleOverdueCash } from '@/functions/src/operations/money/sweepPayments';
import { sendFallbackSms } from '@/functions/src/operations/notifications/sendFallbackSms';
import { sweepOverdueRides } from '@/functions/src/operations/rides/sweepOverdueRides';
import { retryAlertSms } from '@/functions/src/operations/safety/sendAlertSms';

type TaskHandler<Payload> = (context: ServerContext, task: Payload) => Promise<void>;
type Job = (context: ServerContext) => Promise<void>;

const TASK_HANDLERS: { [Name in Task['name']]: TaskHandler<Extract<Task, { name: Name }>> } = {
  advanceMatching,
  retryAlertSms,
  sendFallbackSms,
};

const SWEEP_JOBS: Job[] = [sweepOverdueRides, sweepStaleDrivers, expirePaymentOrders, settleOverdueCash];
const HOURLY_JOBS: Job[] = [startDeletionJobs, runDeletionJobs];

export function runTask(context: ServerContext, task: Task): Promise<void> {
  return (TASK_HANDLERS[task.name] as TaskHandler<Task>)(context, task);
}

/** A job that fails does not stop the jobs after it. */
async function runJobs(context: ServerContext, jobs: Job[]): Promise<void> {
  const errors: unknown[] = [];
  for (const runJob of jobs) await runJob(context).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw new AggregateError(errors, `scheduled jobs failed: ${errors.join('; ')}`);
}

export function runSweepJobs(context: ServerContext): Promise<void> {
  return runJobs(context, SWEEP_JOBS);
}

export function runHourlyJobs(context: ServerContext): Promise<void> {
  return runJobs(context, HOURLY_JOBS);
}
