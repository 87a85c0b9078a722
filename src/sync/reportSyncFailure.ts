import {isConnectionError, ServiceError} from '../services/serviceError';
import type {SyncContext} from './syncContext';

/** Reports every failure except a missing connection, which is normal at a venue. */
export const reportSyncFailure = (
  {services}: Pick<SyncContext, 'services'>,
  operation: string,
  error: unknown,
) => {
  if (!isConnectionError(error)) {
    const code =
      error instanceof ServiceError
        ? (error.reason ?? error.code)
        : 'unexpected';
    services.crashReporter.reportSyncFailure({operation, code});
  }
};
