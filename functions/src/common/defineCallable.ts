import {type CallableOptions, onCall} from 'firebase-functions/https';
import {ValidationError} from 'yup';

import {
  type Callable,
  type CallableInput,
  type CallableName,
  type CallableOutputs,
  callableSchemas,
} from '../../../src/domain/callables';
import {createParameterError, createUnauthenticatedError} from './errors';

const parseInput = <Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableInput<Name> => {
  try {
    return callableSchemas[name].validateSync(data ?? {}, {stripUnknown: true});
  } catch (error) {
    // Yup throws a TypeError for a key such as `constructor`. As `internal`,
    // the app would retry that input forever.
    throw error instanceof ValidationError
      ? createParameterError(error.path || 'data', error.message)
      : createParameterError('data', String(error));
  }
};

/** Defines a callable that requires a signed-in caller. */
export const defineCallable = <Name extends CallableName>(
  name: Name,
  handleCall: (
    input: CallableInput<Name>,
    callerId: string,
  ) => Promise<CallableOutputs[Name]>,
  options: CallableOptions = {},
) =>
  onCall<unknown>(options, ({auth, data}) => {
    if (!auth) {
      throw createUnauthenticatedError();
    }
    return handleCall(parseInput(name, data), auth.uid);
  });

/** Defines a callable that accepts a signed-out caller. */
export const definePublicCallable = <Name extends CallableName>(
  name: Name,
  handleCall: Callable<Name>,
  options: CallableOptions,
) => onCall<unknown>(options, ({data}) => handleCall(parseInput(name, data)));
