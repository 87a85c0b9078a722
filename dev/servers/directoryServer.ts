import {readFile} from 'node:fs/promises';
import path from 'node:path';

import {object} from 'yup';

import {LOOPBACK_HOST, PORTS} from '../ports';
import {sendJson, startHttpServer} from './httpServer';
import {StartupError} from './startupError';

/** Response bodies of The Blue Alliance API v3, by request path. */
export type DirectoryResponses = Record<string, unknown>;

export const DIRECTORY_URL = `http://${LOOPBACK_HOST}:${PORTS.directory}`;
export const DIRECTORY_API_KEY = 'local-directory-key';

const fixtureSchema = object({'/status': object().required()})
  .typeError('expected an object that maps request paths to response bodies')
  .strict();

export const readDirectoryFixture = async (
  fixturePath: string,
): Promise<DirectoryResponses> => {
  const absolutePath = path.resolve(fixturePath);
  try {
    return await fixtureSchema.validate(
      JSON.parse(await readFile(absolutePath, 'utf8')),
    );
  } catch (error) {
    throw new StartupError(
      `Cannot load DIRECTORY_FIXTURE_PATH (${absolutePath}): ${String(error)}`,
    );
  }
};

export const startDirectoryServer = (
  port: number,
  responses: DirectoryResponses,
) =>
  startHttpServer(port, ({headers, url = '/'}, response) => {
    if (headers['x-tba-auth-key'] !== DIRECTORY_API_KEY) {
      sendJson(response, 401, {Error: 'X-TBA-Auth-Key is missing or invalid.'});
    } else if (url in responses) {
      sendJson(response, 200, responses[url]);
    } else {
      sendJson(response, 404, {Error: `${url} does not exist.`});
    }
  });
