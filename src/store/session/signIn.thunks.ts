import {hasFailureReason} from '../../services/serviceError';
import type {AppThunk} from '../appThunk';
import {sendRequest} from './sendRequest';

/** Resolves once a code has been sent to `email`, by this request or a recent one. */
export const requestSignInCode =
  (email: string): AppThunk =>
  async dispatch => {
    try {
      await dispatch(sendRequest(({auth}) => auth.requestSignInCode({email})));
    } catch (error) {
      if (!hasFailureReason(error, 'signInResendInterval')) {
        throw error;
      }
    }
  };
