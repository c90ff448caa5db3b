import AsyncStorage from '@react-native-async-storage/async-storage';
import {act} from '@testing-library/react-native';

import {errorResponse, timeoutFailure} from '../../../test/fakes/FakeApi';
import {createTestStore, type TestOptions} from '../../../test/renderApp';
import {startDeviceListeners} from '../../store/deviceListeners';
import {signedIn, signedOut} from './sessionSlice';

async function logOut(options: TestOptions) {
  const {api, services, store} = await createTestStore({
    routes: {'POST /auth/logout': null},
    ...options,
  });
  startDeviceListeners(store, services.connectivity);
  await act(async () => store.dispatch(signedOut({reason: 'logged_out'})));

  async function restoreConnection() {
    services.connectivity.setOnline(false);
    await act(async () => services.connectivity.setOnline(true));
  }
  function listSentTokens() {
    return api
      .getRequests('POST /auth/logout')
      .map(request => request.headers.authorization);
  }
  return {listSentTokens, restoreConnection, store};
}

test('revokes the token when the connection returns', async () => {
  const {listSentTokens, restoreConnection} = await logOut({isOffline: true});

  await restoreConnection();

  expect(listSentTokens()).toEqual(['Bearer token-1']);
});

test('keeps an unrevoked token out of storage and the Redux state', async () => {
  const {store} = await logOut({isOffline: true});

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify([entries, store.getState()])).not.toContain('token-1');
});

test.each([
  ['revoked', null],
  ['refused', errorResponse(401, 'invalid_token')],
])('does not resend a token that the server %s', async (_name, response) => {
  const {listSentTokens, restoreConnection} = await logOut({
    routes: {'POST /auth/logout': response},
  });

  await restoreConnection();

  expect(listSentTokens()).toEqual(['Bearer token-1']);
});

test('makes its last attempt at the next sign-in', async () => {
  const {listSentTokens, restoreConnection, store} = await logOut({
    routes: {'POST /auth/logout': timeoutFailure()},
  });

  await act(async () => store.dispatch(signedIn({token: 'token-2'})));
  await restoreConnection();

  expect(listSentTokens()).toEqual(['Bearer token-1', 'Bearer token-1']);
});
