import type {ApiError} from '../../api/errors';
import {sendRequest} from '../../api/request';
import type {AppThunk} from '../../store';
import {selectToken, signedOut} from './sessionSlice';

/**
 * Resolves with the error, or with null once the account is deleted. It bypasses
 * RTK Query, which aborts every running request on `signedOut`.
 */
export function deleteAccount(): AppThunk<Promise<ApiError | null>> {
  return async (dispatch, getState, services) => {
    const token = selectToken(getState());
    const {error} = await sendRequest(
      {url: '/me', method: 'DELETE'},
      {endpoint: 'deleteAccount', services, token},
    );

    // The deletion closes the socket, which may have ended the session already.
    const currentToken = selectToken(getState());
    if (!error && (currentToken === token || currentToken === null)) {
      dispatch(signedOut({reason: 'deleted'}));
    } else if (error?.status === 401 && currentToken === token) {
      dispatch(signedOut({reason: 'expired'}));
    }
    return error ?? null;
  };
}
