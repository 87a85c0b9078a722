import * as logger from 'firebase-functions/logger';
import trimEnd from 'lodash/trimEnd';
import pRetry from 'p-retry';

const REQUEST_TIMEOUT_MS = 15_000;
const RETRY_COUNT = 3;
const INITIAL_RETRY_DELAY_MS = 500;

export interface TbaConfig {
  baseUrl: string;
  apiKey: string;
}

class RequestError extends Error {
  /** Null after a timeout or a connection failure. */
  readonly status: number | null;

  constructor(path: string, status: number | null, reason: string) {
    super(`GET ${path} failed: ${reason}`);
    this.status = status;
  }
}

const isTransientError = (error: unknown) =>
  error instanceof RequestError &&
  (error.status === null || error.status === 429 || error.status >= 500);

const isUnauthorizedError = (error: unknown) =>
  error instanceof RequestError && error.status === 401;

const fetchText = async ({baseUrl, apiKey}: TbaConfig, path: string) => {
  let response: Response;
  let body: string;
  try {
    response = await fetch(trimEnd(baseUrl, '/') + path, {
      headers: {'X-TBA-Auth-Key': apiKey},
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    body = await response.text();
  } catch (error) {
    throw new RequestError(path, null, String(error));
  }
  if (!response.ok) {
    throw new RequestError(path, response.status, `HTTP ${response.status}`);
  }
  return body;
};

/** Callers send one request at a time, because volunteers run the service. */
export const fetchJson = async (
  config: TbaConfig,
  path: string,
): Promise<unknown> =>
  JSON.parse(
    await pRetry(() => fetchText(config, path), {
      retries: RETRY_COUNT,
      minTimeout: INITIAL_RETRY_DELAY_MS,
      shouldRetry: ({error}) => isTransientError(error),
    }),
  );

/**
 * Resolves to null after a failure, so that the import continues. Rejects on
 * HTTP 401, because every later request would send the same invalid `apiKey`.
 */
export const fetchArray = async (
  config: TbaConfig,
  path: string,
): Promise<unknown[] | null> => {
  try {
    const body = await fetchJson(config, path);
    if (!Array.isArray(body)) {
      throw new TypeError('The response body is not an array');
    }
    return body as unknown[];
  } catch (error) {
    if (isUnauthorizedError(error)) {
      throw error;
    }
    logger.warn('Skipped a failed directory request', {
      path,
      reason: String(error),
    });
    return null;
  }
};
