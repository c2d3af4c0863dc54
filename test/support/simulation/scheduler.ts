/** A coroutine that yields the virtual milliseconds for which it sleeps. */
export type Process<Result = void> = AsyncGenerator<number, Result>;

/** Runs one process at a time on a virtual clock, so that a seed determines the order of all events. */
export function createScheduler(startTime: number) {
  const queue: { process: Process<unknown>; wakeTime: number }[] = [];
  let time = startTime;

  function startProcess(process: Process<unknown>, delayMs = 0) {
    const wakeTime = time + Math.max(0, Math.round(delayMs));
    queue.splice(queue.findLastIndex((entry) => entry.wakeTime <= wakeTime) + 1, 0, { process, wakeTime });
  }

  /** A slow gateway calls this from inside a handler, so that other requests run while that handler waits. */
  async function runFor(durationMs: number) {
    const endTime = time + durationMs;
    while (queue[0] && queue[0].wakeTime <= endTime) {
      const { process, wakeTime } = queue.shift()!;
      time = Math.max(time, wakeTime);
      const step = await process.next();
      if (!step.done) startProcess(process, step.value);
    }
    time = Math.max(time, endTime);
  }

  return { now: () => time, isIdle: () => queue.length === 0, startProcess, runFor };
}

export type Scheduler = ReturnType<typeof createScheduler>;

export async function* createProcess(action: () => Promise<unknown>): Process {
  await action();
}
