import path from 'node:path';

import {PORT_OFFSET} from './ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'browser');

/** Holds the generated files of the stack that PORT_OFFSET selects. */
export const STACK_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  '.local',
  `stack-${PORT_OFFSET}`,
);
