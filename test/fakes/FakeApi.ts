import {
  type AxiosAdapter,
  AxiosError,
  type InternalAxiosRequestConfig,
} from 'axios';

export type FakeRequest = {
  method: string;
  path: string;
  /** Values of the route's `:name` segments. */
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  /** Names are in lower case. */
  headers: Record<string, string>;
};

/** A response body (null answers 204), or a function that returns one. */
export type RouteHandler =
  ((request: FakeRequest) => unknown) | object | string | null;

/** Keys are a method and a path, such as `GET /venues/:id`. */
export type Routes = Record<string, RouteHandler>;

class StatusResponse {
  constructor(
    readonly status: number,
    readonly body: unknown,
  ) {}
}

class TransportFailure {
  constructor(readonly code: string) {}
}

export function rawResponse(status: number, body: unknown) {
  return new StatusResponse(status, body);
}

export function errorResponse(
  status: number,
  code: string,
  message = code,
  details?: Record<string, unknown>,
) {
  return rawResponse(status, {code, message, details});
}

export function timeoutFailure() {
  return new TransportFailure(AxiosError.ETIMEDOUT);
}

export function networkFailure() {
  return new TransportFailure(AxiosError.ERR_NETWORK);
}

/** A response that never arrives. */
export function pendingResponse() {
  return new Promise<never>(() => {});
}

/** An HTTP API behind an axios adapter. The handler registered last for a route answers it. */
export class FakeApi {
  private readonly handlers: [string, RouteHandler][] = [];
  private readonly requests: FakeRequest[] = [];

  constructor(private readonly isReachable: () => boolean = () => true) {}

  on(route: string, handler: RouteHandler) {
    this.handlers.unshift([route, handler]);
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.flatMap(request => {
      const params = matchRoute(route, request);
      return params ? [{...request, params}] : [];
    });
  }

  readonly adapter: AxiosAdapter = async config => {
    const result = this.isReachable()
      ? await this.handleRequest(parseRequest(config))
      : networkFailure();
    if (result instanceof TransportFailure) {
      throw new AxiosError(result.code, result.code, config);
    }

    const {status, body} =
      result instanceof StatusResponse
        ? result
        : rawResponse(result == null ? 204 : 200, result);
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = {status, statusText: '', headers: {}, config, data};
    if (status >= 400) {
      throw new AxiosError(`HTTP ${status}`, undefined, config, null, response);
    }
    return response;
  };

  private handleRequest(request: FakeRequest): unknown {
    this.requests.push(request);
    for (const [route, handler] of this.handlers) {
      const params = matchRoute(route, request);
      if (params) {
        return typeof handler === 'function'
          ? handler({...request, params})
          : handler;
      }
    }
    const message = `FakeApi has no handler for ${request.method} ${request.path}`;
    return errorResponse(404, 'not_found', message);
  }
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    params: {},
    query: Object.fromEntries(
      Object.entries(config.params ?? {}).filter(([, value]) => value != null),
    ),
    body: config.data ? JSON.parse(config.data) : undefined,
    headers: Object.fromEntries(
      Object.entries(config.headers.toJSON()).map(([name, value]) => [
        name.toLowerCase(),
        String(value),
      ]),
    ),
  };
}

function matchRoute(route: string, {method, path}: FakeRequest) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && {...match.groups};
}
