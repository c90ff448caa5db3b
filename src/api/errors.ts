import {AxiosError, isAxiosError} from 'axios';

import type {ErrorBody} from './types';

export type ApiError = {
  kind: 'timeout' | 'network' | 'http';
  /** Null when no response arrived. */
  status: number | null;
  /** The server's error code, or `timeout`, `network` or `unexpected_response`. */
  code: string;
  /** The server's message. Empty when the server sent none. */
  message: string;
  details?: Record<string, unknown>;
};

export function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && 'kind' in value;
}

export function convertToApiError(error: unknown): ApiError {
  if (!isAxiosError(error) || !error.response) {
    const isTimeout =
      isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
    const kind = isTimeout ? 'timeout' : 'network';
    return {kind, status: null, code: kind, message: ''};
  }

  const {status, data} = error.response;
  if (!isErrorBody(data)) {
    return createUnexpectedResponseError(status);
  }
  return {
    kind: 'http',
    status,
    code: data.code,
    message: data.message,
    details: data.details ?? undefined,
  };
}

/** For a response that a proxy or a captive portal wrote in place of the API. */
export function createUnexpectedResponseError(status: number): ApiError {
  return {kind: 'http', status, code: 'unexpected_response', message: ''};
}

function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    'message' in value &&
    typeof value.message === 'string'
  );
}
