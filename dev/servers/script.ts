import {constants} from 'node:os';

import {StartupError} from './startupError';

const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

type Cleanup = () => Promise<void> | void;

const cleanups: Cleanup[] = [];
let isExiting = false;

/** Cleanups run before the script exits, in reverse order of registration. */
export const registerCleanup = (cleanup: Cleanup) => {
  cleanups.push(cleanup);
};

const exitAfterCleanup = async (exitCode: number) => {
  // npm forwards Ctrl-C to a process that the terminal has already signalled.
  if (isExiting) {
    return;
  }
  isExiting = true;
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()?.();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
};

export const exitWithError = (error: unknown) => {
  // Stopping the servers fails the requests that are in flight.
  if (isExiting) {
    return;
  }
  console.error(error instanceof StartupError ? error.message : error);
  void exitAfterCleanup(1);
};

/** Runs `main`, which resolves with the exit code, and cleans up however it ends. */
export const runScript = (main: () => Promise<number>) => {
  for (const signal of TERMINATION_SIGNALS) {
    process.on(
      signal,
      () => void exitAfterCleanup(128 + constants.signals[signal]),
    );
  }
  process.on('uncaughtException', exitWithError);
  main().then(exitAfterCleanup, exitWithError);
};
