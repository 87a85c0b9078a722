import path from 'node:path';

import {execaSync} from 'execa';
import serveHandler from 'serve-handler';

import {OFFLINE_ENVIRONMENT} from '../../../dev/environment';
import {PREVIEW_DIRECTORY, STACK_DIRECTORY} from '../../../dev/paths';
import {PORTS} from '../../../dev/ports';
import {startHttpServer} from '../../../dev/servers/httpServer';

const outputDirectory = path.join(STACK_DIRECTORY, 'preview');

execaSync(
  'expo',
  ['export', '--platform=web', `--output-dir=${outputDirectory}`],
  {
    cwd: PREVIEW_DIRECTORY,
    env: OFFLINE_ENVIRONMENT,
    preferLocal: true,
  },
);

void startHttpServer(PORTS.preview, (request, response) =>
  serveHandler(request, response, {public: outputDirectory}),
);
