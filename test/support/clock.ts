export const DAY_MS = 86_400_000;

/** Gives each test in the file a fake clock, on the second day of the fake event. */
export const installFakeClock = () => {
  beforeEach(() => {
    jest.useFakeTimers({now: new Date(2027, 2, 12, 10)});
  });
  afterEach(() => {
    jest.useRealTimers();
  });
};

/** Advances the fake clock, and lets every promise and storage write finish. */
export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Changes the fake clock's date without running the timers in between. */
export const skipDays = (dayCount: number) =>
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);

/** Skews `Date.now` for the synchronous part of `action`, which sets a record's timestamps. */
export const runWithClockSkew = <Result>(
  skewMs: number,
  action: () => Result,
) => {
  const skewedTime = Date.now() + skewMs;
  const spy = jest.spyOn(Date, 'now').mockReturnValue(skewedTime);
  try {
    return action();
  } finally {
    spy.mockRestore();
  }
};
