import type {ApiError} from '../../api/errors';
import {sendRequest} from '../../api/request';
import type {AppThunk} from '../../store';
import {selectToken, signedOut} from './sessionSlice';

// These requests bypass RTK Query, which aborts every running request on `signedOut`.

/** Clears this phone at once, with or without a network, then revokes the token. */
export function logOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const token = selectToken(getState());
    dispatch(signedOut({reason: 'logged_out'}));
    await sendRequest(
      {url: '/auth/logout', method: 'POST'},
      {endpoint: 'logOut', services, token},
    );
  };
}

/** Resolves with the error, or with null once the account is deleted. */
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
