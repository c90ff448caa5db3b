import axios from 'axios';

import type {Services} from '../services';
import {
  type ApiError,
  convertToApiError,
  createUnexpectedResponseError,
} from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export type ApiRequest = {
  url: string;
  method?: 'GET' | 'POST' | 'DELETE';
  params?: Record<string, string | number | null | undefined>;
  data?: unknown;
  headers?: Record<string, string>;
};

type ApiResult = {data: unknown; error?: undefined} | {error: ApiError};

type RequestOptions = {
  /** Names the request in crash reports, since its URL may hold coordinates. */
  endpoint: string;
  services: Services;
  token: string | null;
  signal?: AbortSignal;
};

/** Sends one request and reports its faults. Never throws. */
export async function sendRequest(
  request: ApiRequest,
  options: RequestOptions,
): Promise<ApiResult> {
  const result = await fetchResult(request, options);
  if (result.error && !options.signal?.aborted) {
    reportRequestError(result.error, options);
  }
  return result;
}

async function fetchResult(
  request: ApiRequest,
  {services, token, signal}: RequestOptions,
): Promise<ApiResult> {
  try {
    const {data, status} = await axios.request<unknown>({
      ...request,
      adapter: services.httpAdapter,
      baseURL: services.apiUrl,
      headers: {
        ...request.headers,
        ...(token !== null && {Authorization: `Bearer ${token}`}),
      },
      signal,
      timeout: REQUEST_TIMEOUT_MS,
      transitional: {clarifyTimeoutError: true},
    });
    if (status === 204) {
      return {data: null};
    }
    // A captive portal answers 200 with HTML, which axios leaves as a string.
    return typeof data === 'object'
      ? {data}
      : {error: createUnexpectedResponseError(status)};
  } catch (error) {
    return {error: convertToApiError(error)};
  }
}

function reportRequestError(
  error: ApiError,
  {endpoint, services}: RequestOptions,
): void {
  if (error.kind !== 'http' || error.code === 'unexpected_response') {
    services.connectivity.refresh();
  }
  if (isFault(error)) {
    services.crashReporter.recordError(
      new Error(
        `Request ${endpoint} failed: code=${error.code} status=${error.status}`,
      ),
      'request',
    );
  }
}

/** A refusal and a lost connection are expected outcomes, so they are not faults. */
function isFault({kind, code, status}: ApiError): boolean {
  return (
    kind === 'timeout' || code === 'unexpected_response' || (status ?? 0) >= 500
  );
}
