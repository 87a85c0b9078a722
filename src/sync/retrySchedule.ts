const INITIAL_RETRY_DELAYS_MS = [5_000, 15_000, 60_000];
const MAX_RETRY_DELAY_MS = 300_000;

/** Returns the delay after the `failureCount`th consecutive failure. */
export const getRetryDelay = (failureCount: number) =>
  INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
