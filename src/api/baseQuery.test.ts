import {act} from '@testing-library/react-native';

import {buildMe} from '../../test/builders';
import {
  errorResponse,
  networkFailure,
  pendingResponse,
  rawResponse,
  type RouteHandler,
  timeoutFailure,
} from '../../test/fakes/FakeApi';
import {createTestStore} from '../../test/renderApp';
import {selectToken, signedIn} from '../features/auth/sessionSlice';
import {profileApi} from '../features/profile/profileApi';

async function requestMe(handler: RouteHandler) {
  const context = await createTestStore({routes: {'GET /me': handler}});
  const {data, error} = await context.store.dispatch(
    profileApi.endpoints.getMe.initiate(),
  );
  return {...context, data, error};
}

test('sends the session token', async () => {
  const {api} = await requestMe(buildMe());

  expect(api.getRequests('GET /me')[0].headers.authorization).toBe(
    'Bearer token-1',
  );
});

test('sends a refetch of cached data at low priority', async () => {
  const {api, store} = await requestMe(buildMe());

  await store.dispatch(
    profileApi.endpoints.getMe.initiate(undefined, {forceRefetch: true}),
  );

  expect(
    api.getRequests('GET /me').map(request => request.headers.priority),
  ).toEqual([undefined, 'u=7']);
});

test('sends the retry of a failed first load at normal priority', async () => {
  const {api, store} = await requestMe(networkFailure());

  await store.dispatch(
    profileApi.endpoints.getMe.initiate(undefined, {forceRefetch: true}),
  );

  expect(
    api.getRequests('GET /me').map(request => request.headers.priority),
  ).toEqual([undefined, undefined]);
});

test('sends no request while signed out', async () => {
  const {api, store} = await createTestStore({isSignedIn: false});

  await store.dispatch(profileApi.endpoints.getMe.initiate());

  expect(api.getRequests('GET /me')).toEqual([]);
});

test('returns the code, message and details of a refusal', async () => {
  const {error} = await requestMe(
    errorResponse(403, 'distance_exceeded', 'Too far', {distanceM: 800}),
  );

  expect(error).toEqual({
    kind: 'http',
    status: 403,
    code: 'distance_exceeded',
    message: 'Too far',
    details: {distanceM: 800},
  });
});

test.each([
  ['timeout', timeoutFailure()],
  ['network', networkFailure()],
])('classifies a %s failure', async (kind, failure) => {
  const {error} = await requestMe(failure);

  expect(error).toEqual({kind, status: null, code: kind, message: ''});
});

test.each([200, 502])(
  'treats an HTML page with status %d as an unexpected response',
  async status => {
    const {error} = await requestMe(rawResponse(status, '<h1>Welcome</h1>'));

    expect(error).toMatchObject({code: 'unexpected_response', message: ''});
  },
);

test('ends the session on a 401', async () => {
  const {store} = await requestMe(errorResponse(401, 'invalid_token'));

  expect(selectToken(store.getState())).toBeNull();
});

test('reports a server error by endpoint name', async () => {
  const {services} = await requestMe(errorResponse(500, 'internal_error'));

  expect(services.crashReporter.reports).toEqual([
    {
      message: 'Request getMe failed: code=internal_error status=500',
      context: 'request',
    },
  ]);
});

test.each([
  ['a refusal', errorResponse(409, 'venue_offline')],
  ['a lost connection', networkFailure()],
])('does not report %s', async (_name, response) => {
  const {services} = await requestMe(response);

  expect(services.crashReporter.reports).toEqual([]);
});

test('rechecks connectivity after a network failure', async () => {
  const {services} = await requestMe(networkFailure());

  expect(services.connectivity.refreshCount).toBe(1);
});

describe('when another patron signs in during a request', () => {
  async function requestMeAcrossSessions(response: object) {
    const {api, store} = await createTestStore();
    api.on('GET /me', () => {
      store.dispatch(signedIn({token: 'token-2'}));
      return response;
    });
    const {data} = await store.dispatch(profileApi.endpoints.getMe.initiate());
    return {data, store};
  }

  test('discards the response', async () => {
    const {data} = await requestMeAcrossSessions(buildMe());

    expect(data).toBeUndefined();
  });

  test('a 401 leaves the new session alone', async () => {
    const {store} = await requestMeAcrossSessions(
      errorResponse(401, 'invalid_token'),
    );

    expect(selectToken(store.getState())).toBe('token-2');
  });
});

test('refetches an invalidated query while an unrelated request is unanswered', async () => {
  const {api, store} = await requestMe(buildMe());
  api.on('GET /me/purchases', pendingResponse);
  store.dispatch(profileApi.endpoints.getPurchases.initiate());

  await act(async () => store.dispatch(profileApi.util.invalidateTags(['Me'])));

  expect(api.getRequests('GET /me')).toHaveLength(2);
});

test('refetches a query that was invalidated while its request was running', async () => {
  const {api, store} = await requestMe(buildMe());

  await act(async () => {
    store.dispatch(profileApi.util.invalidateTags(['Me']));
    store.dispatch(profileApi.util.invalidateTags(['Me']));
  });

  expect(api.getRequests('GET /me')).toHaveLength(3);
});
