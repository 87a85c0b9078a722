import {applyTimeout} from '../../services/requestTimeout';
import type {ServerServices} from '../../services/serverServices';
import {ServiceError} from '../../services/serviceError';
import type {AppThunk} from '../appThunk';
import {selectUserId} from './session.selectors';

const UNQUEUED_REQUEST_TIMEOUT_MS = 30_000;

/**
 * Sends a request that bypasses the sync queue. Rejects when the user has
 * changed meanwhile, so that the caller never stores a stale response.
 */
export const sendRequest =
  <Result>(
    request: (services: ServerServices) => Promise<Result>,
  ): AppThunk<Promise<Result>> =>
  async (_dispatch, getState, {services}) => {
    const userId = selectUserId(getState());
    const result = await applyTimeout(
      request(services),
      UNQUEUED_REQUEST_TIMEOUT_MS,
    );
    if (selectUserId(getState()) !== userId) {
      throw new ServiceError(
        'cancelled',
        'The user changed during the request',
      );
    }
    return result;
  };
