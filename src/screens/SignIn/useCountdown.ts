import {useEffect, useState} from 'react';

const SECOND_MS = 1000;

/**
 * Counts down from mount. It reads the clock on each tick, because timers stop
 * while the user is in their mail app.
 */
export const useCountdown = (durationSeconds: number) => {
  const [startedAt, setStartedAt] = useState(() => Date.now());
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isFinished = elapsedSeconds >= durationSeconds;

  useEffect(() => {
    if (isFinished) {
      return;
    }
    const timer = setInterval(
      () => setElapsedSeconds(Math.floor((Date.now() - startedAt) / SECOND_MS)),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [startedAt, isFinished]);

  return {
    remainingSeconds: isFinished ? 0 : durationSeconds - elapsedSeconds,
    restartCountdown: () => {
      setStartedAt(Date.now());
      setElapsedSeconds(0);
    },
  };
};
