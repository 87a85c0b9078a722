import {useRef, useState} from 'react';
import useLatestCallback from 'use-latest-callback';

import {getErrorMessage} from '../services/errorMessages';

/**
 * Runs `action` for a button: `run` ignores calls while one is in progress, and
 * a rejection becomes `errorMessage`, in the user's words.
 */
export const useAsyncAction = <Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) => {
  const [isRunning, setRunning] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // Two taps can arrive before the state update renders.
  const isRunningRef = useRef(false);

  const runAction = async (args: Args) => {
    isRunningRef.current = true;
    setRunning(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    }
    isRunningRef.current = false;
    setRunning(false);
  };

  const run = useLatestCallback((...args: Args) => {
    if (!isRunningRef.current) {
      void runAction(args);
    }
  });

  return {
    run,
    isRunning,
    error,
    errorMessage: error ? getErrorMessage(error) : null,
    clearError: () => setError(null),
  };
};
