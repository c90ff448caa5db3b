import type {BaseQueryFn} from '@reduxjs/toolkit/query';

import {
  selectToken,
  type SessionState,
  signedOut,
} from '../features/auth/sessionSlice';
import type {Services} from '../services';
import type {ApiError} from './errors';
import {type ApiRequest, sendRequest} from './request';

const SESSION_ENDED_ERROR: ApiError = {
  kind: 'http',
  status: 401,
  code: 'session_ended',
  message: '',
};

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  {dispatch, endpoint, extra, getState, signal},
) => {
  const services = extra as Services;
  const getToken = () => selectToken(getState() as {session: SessionState});

  const token = getToken();
  if (token === null) {
    return {error: SESSION_ENDED_ERROR};
  }
  const result = await sendRequest(request, {
    endpoint,
    services,
    token,
    signal,
  });

  // A response to one patron must not reach the next patron's store.
  if (getToken() !== token) {
    return {error: SESSION_ENDED_ERROR};
  }
  if (result.error?.status === 401) {
    dispatch(signedOut({reason: 'expired'}));
  }
  return result;
};
