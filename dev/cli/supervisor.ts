import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { REPOSITORY_ROOT } from '@/dev/backend/environment';

export interface ProcessOptions {
  name: string;
  command: [executable: string, ...args: string[]];
  env?: Record<string, string>;
  cwd?: string;
  /** Receives each output line. Without it, the process inherits the terminal. */
  onLine?: (line: string) => void;
}

type Cleanup = () => unknown;

const STOP_TIMEOUT_MS = 20_000;

const cleanups: Cleanup[] = [];
let isShuttingDown = false;

/** Registers `cleanup` to run at shutdown. Cleanups run in reverse order of registration. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function shutDown(exitCode: number, error?: unknown): Promise<void> {
  if (isShuttingDown) return;
  isShuttingDown = true;
  if (error) console.error(`\n${error instanceof Error ? error.message : JSON.stringify(error)}`);
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    await Promise.resolve().then(cleanup).catch(console.error);
  }
  process.exit(exitCode);
}

function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch {
    // The group is already empty.
  }
}

function spawnProcess({ command: [executable, ...args], env, cwd, onLine }: ProcessOptions): ChildProcess {
  if (isShuttingDown) throw new Error(`cannot start ${executable} during shutdown`);
  // A process with piped output gets its own group, so that it receives exactly one SIGINT, from the
  // cleanup below. On a second SIGINT the Firebase CLI exits without stopping the Firestore emulator.
  const detached = onLine !== undefined;
  const child = spawn(executable, args, {
    cwd: cwd ?? REPOSITORY_ROOT,
    env: { ...process.env, ...env },
    stdio: detached ? ['ignore', 'pipe', 'pipe'] : 'inherit',
    detached,
  });
  for (const input of [child.stdout, child.stderr]) {
    if (input && onLine)
      createInterface({ input }).on('line', (line) => onLine(stripVTControlCharacters(line)));
  }
  registerCleanup(async () => {
    if (child.pid === undefined) return;
    if (child.kill('SIGINT')) {
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await once(child, 'exit');
      clearTimeout(timer);
    }
    if (detached) killProcessGroup(child.pid);
  });
  return child;
}

/** Starts a long-running process. When it exits, everything else shuts down. */
export function startProcess(options: ProcessOptions): void {
  spawnProcess(options)
    .on('error', (error) => void shutDown(1, error))
    .on('exit', (exitCode, signal) => {
      if (exitCode === 0) void shutDown(options.onLine ? 1 : 0);
      else void shutDown(1, new Error(`${options.name} exited with ${signal ?? `code ${exitCode}`}`));
    });
}

/** Runs a process to completion. Rejects unless its exit code is 0. */
export async function runProcess(options: ProcessOptions): Promise<void> {
  const [exitCode, signal] = (await once(spawnProcess(options), 'exit')) as [number | null, string | null];
  if (exitCode !== 0) throw new Error(`${options.name} exited with ${signal ?? `code ${exitCode}`}`);
}

/** Runs `main`, then every cleanup. An error or a termination signal also runs the cleanups. */
export function runSupervised(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => void shutDown(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', (error) => void shutDown(1, error));
  main().then(
    () => shutDown(0),
    (error: unknown) => shutDown(1, error),
  );
}

/** Never settles: `main` awaits it to keep its processes running until a signal arrives. */
export function waitForShutdown(): Promise<never> {
  return new Promise(() => {});
}
