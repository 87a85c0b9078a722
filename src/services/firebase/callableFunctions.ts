import {type Functions, httpsCallable} from 'firebase/functions';

import type {
  Callable,
  CallableInput,
  CallableName,
  CallableOutputs,
} from '../../domain/callables';
import {runRequest} from './firebaseErrors';

// Allows for a cold start followed by an SMTP exchange.
export const CALLABLE_TIMEOUT_MS = 30_000;

export const createCallable = <Name extends CallableName>(
  functions: Functions,
  name: Name,
  timeoutMs = CALLABLE_TIMEOUT_MS,
): Callable<Name> => {
  const callFunction = httpsCallable<
    CallableInput<Name>,
    CallableOutputs[Name]
  >(functions, name, {timeout: timeoutMs});
  return async input => (await runRequest(() => callFunction(input))).data;
};
