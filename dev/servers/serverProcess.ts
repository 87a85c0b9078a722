import {createWriteStream} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {PassThrough} from 'node:stream';

import {execa} from 'execa';

import {OFFLINE_ENVIRONMENT} from '../environment';
import {STACK_DIRECTORY} from '../paths';
import {exitWithError, registerCleanup} from './script';
import {StartupError} from './startupError';

const LOG_TAIL_LINE_COUNT = 40;

interface ServerProcessOptions {
  /** Names the server in messages, and its log file. */
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  readyPattern: RegExp;
  /** Matches a fatal error after which the process keeps running. */
  failurePattern?: RegExp;
}

/**
 * Resolves once the server prints `readyPattern`. Its output goes to a log file
 * in STACK_DIRECTORY. A failure of the server ends the script, and vice versa.
 */
export const startServerProcess = ({
  name,
  command,
  args,
  cwd,
  env,
  readyPattern,
  failurePattern,
}: ServerProcessOptions) => {
  const logPath = path.join(STACK_DIRECTORY, `${name}.log`);
  const subprocess = execa(command, args, {
    cwd,
    env: {...process.env, ...OFFLINE_ENVIRONMENT, ...env},
    preferLocal: true,
    stdin: 'ignore',
    all: true,
    buffer: false,
    reject: false,
    // Hides Ctrl-C from the server: a second SIGINT aborts the emulators' export.
    detached: true,
  });
  registerCleanup(async () => {
    subprocess.kill('SIGINT');
    await subprocess;
  });
  const output = new PassThrough();
  subprocess.all?.pipe(output).pipe(createWriteStream(logPath));

  let logTail: string[] = [];
  const reportFailure = () =>
    exitWithError(
      new StartupError(
        [...logTail, `The ${name} failed. Full log: ${logPath}`].join('\n'),
      ),
    );
  void subprocess.then(() => {
    if (!subprocess.killed) {
      reportFailure();
    }
  });

  return new Promise<void>(resolve => {
    let hasFailed = false;
    createInterface(output).on('line', line => {
      logTail = [...logTail, line].slice(-LOG_TAIL_LINE_COUNT);
      if (failurePattern?.test(line)) {
        hasFailed = true;
        reportFailure();
      } else if (!hasFailed && readyPattern.test(line)) {
        resolve();
      }
    });
  });
};
