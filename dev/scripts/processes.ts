import {spawn, type ChildProcess, type StdioOptions} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {PROJECT_DIRECTORY, PYTHON_PATH, settings} from './environment';

const POLL_INTERVAL_MS = 200;

export interface ProcessOptions {
  /** Added to the project's settings. */
  env?: Record<string, string>;
  stdio?: StdioOptions;
}

export function startProcess(
  command: string,
  args: string[],
  {env, stdio = ['ignore', 'inherit', 'inherit']}: ProcessOptions = {},
): ChildProcess {
  return spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: {...settings, ...env},
    stdio,
  });
}

/** Prepares the database, then runs the API and the worker. */
export function startServerProcess(args: string[], options?: ProcessOptions) {
  return startProcess(PYTHON_PATH, ['-m', 'dev.server', ...args], options);
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Resolves to the exit code, which is 1 after a fatal signal. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (isRunning(child)) {
    await once(child, 'exit');
  }
  return child.exitCode ?? 1;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill('SIGTERM');
  await waitForExit(child);
}

/** Resolves to true once `url` answers 2xx, or to false once `child` has exited. */
export async function waitForUrl(url: string, child: ChildProcess) {
  while (isRunning(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return true;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}
