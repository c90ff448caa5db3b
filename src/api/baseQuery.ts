import type {BaseQueryApi, BaseQueryFn} from '@reduxjs/toolkit/query';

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

/** RFC 9218's lowest urgency. The server runs such requests between those that people wait for. */
const LOW_PRIORITY_HEADERS = {Priority: 'u=7'};

type CacheState = {
  api: {queries: Record<string, {data?: unknown} | undefined>};
};

/** Whether the query replaces cached data, which stays on screen until the response arrives. */
function isRefetch({forced, getState, queryCacheKey}: BaseQueryApi): boolean {
  if (!forced || queryCacheKey === undefined) {
    return false;
  }
  return (
    (getState() as CacheState).api.queries[queryCacheKey]?.data !== undefined
  );
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  request,
  api,
) => {
  const {dispatch, endpoint, extra, getState, signal} = api;
  const services = extra as Services;
  const getToken = () => selectToken(getState() as {session: SessionState});

  const token = getToken();
  if (token === null) {
    return {error: SESSION_ENDED_ERROR};
  }
  const headers = {
    ...request.headers,
    ...(isRefetch(api) && LOW_PRIORITY_HEADERS),
  };
  const result = await sendRequest(
    {...request, headers},
    {
      endpoint,
      services,
      token,
      signal,
    },
  );

  // A response to one patron must not reach the next patron's store.
  if (getToken() !== token) {
    return {error: SESSION_ENDED_ERROR};
  }
  if (result.error?.status === 401) {
    dispatch(signedOut({reason: 'expired'}));
  }
  return result;
};
