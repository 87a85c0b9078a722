import {ServiceError} from '../serviceError';

/** Returns the `code` with which a native module rejected, or an empty string. */
export const getNativeErrorCode = (error: unknown) =>
  typeof error === 'object' && error !== null && 'code' in error
    ? String(error.code)
    : '';

/**
 * Rejects with `storageWriteFailed` when `write` fails. The native modules have
 * no error code that distinguishes a full disk from other write errors.
 */
export const runStorageWrite = async (
  operation: string,
  write: () => Promise<unknown>,
) => {
  try {
    await write();
  } catch (cause) {
    throw new ServiceError('resource-exhausted', `Failed to ${operation}`, {
      reason: 'storageWriteFailed',
      cause,
    });
  }
};

export const runStorageRead = async <Result>(
  operation: string,
  read: () => Promise<Result>,
) => {
  try {
    return await read();
  } catch (cause) {
    throw new ServiceError('data-loss', `Failed to ${operation}`, {cause});
  }
};
