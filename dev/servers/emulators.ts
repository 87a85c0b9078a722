import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {STACK_DIRECTORY} from '../paths';
import {PROJECT_ID} from '../ports';
import {writeEmulatorProject} from './emulatorProject';
import {registerCleanup} from './script';
import {startServerProcess} from './serverProcess';

// The default of 10 s is too short on a busy machine.
const FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS = 90;

/** Without `dataDirectory`, the emulators start empty and keep nothing. */
export const startEmulators = async (dataDirectory?: string) => {
  await writeEmulatorProject();

  const args = [
    'emulators:start',
    '--only=auth,firestore,functions',
    `--project=${PROJECT_ID}`,
    '--non-interactive',
  ];
  if (dataDirectory) {
    await mkdir(dataDirectory, {recursive: true});
    args.push(`--import=${dataDirectory}`, '--export-on-exit');
  }

  // The hub's locator file has one name per project, so each stack needs its own
  // TMPDIR. STACK_DIRECTORY can exceed the path limit of the sockets created there.
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'pitcard-'));
  registerCleanup(() => rm(temporaryDirectory, {recursive: true, force: true}));

  await startServerProcess({
    name: 'emulators',
    command: 'firebase',
    args,
    cwd: STACK_DIRECTORY,
    env: {
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTIONS_DISCOVERY_TIMEOUT_SECONDS),
      TMPDIR: temporaryDirectory,
      // Separate CLI settings, without the developer's login and usage reporting.
      XDG_CONFIG_HOME: STACK_DIRECTORY,
    },
    readyPattern: /All emulators ready/,
    failurePattern: /Failed to load function definition/,
  });
};
