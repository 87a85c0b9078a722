import path from 'node:path';

import {execa} from 'execa';
import serveHandler from 'serve-handler';

import {OFFLINE_ENVIRONMENT} from '../../../dev/environment';
import {PREVIEW_DIRECTORY, STACK_DIRECTORY} from '../../../dev/paths';
import {PORTS} from '../../../dev/ports';
import {startHttpServer} from '../../../dev/servers/httpServer';

const outputDirectory = path.join(STACK_DIRECTORY, 'preview');

/** Builds the production preview and serves it. */
export const startPreviewExport = async () => {
  await execa(
    'expo',
    ['export', '--platform=web', `--output-dir=${outputDirectory}`],
    {
      cwd: PREVIEW_DIRECTORY,
      env: OFFLINE_ENVIRONMENT,
      preferLocal: true,
    },
  );

  return startHttpServer(PORTS.preview, (request, response) =>
    serveHandler(request, response, {public: outputDirectory}),
  );
};
