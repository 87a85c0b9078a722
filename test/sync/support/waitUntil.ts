import pRetry from 'p-retry';

const POLL_INTERVAL_MS = 10;

export const waitUntil = (condition: () => boolean, timeoutMs = 30_000) =>
  pRetry(
    () => {
      if (!condition()) {
        throw new Error(`Still false after ${timeoutMs} ms: ${condition}`);
      }
    },
    {
      retries: Infinity,
      factor: 1,
      minTimeout: POLL_INTERVAL_MS,
      maxRetryTime: timeoutMs,
    },
  );
