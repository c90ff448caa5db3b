import AsyncStorage from '@react-native-async-storage/async-storage';

import {buildMe} from '../../test/builders';
import {networkFailure} from '../../test/fakes/FakeApi';
import {createTestStore} from '../../test/renderApp';
import {selectToken, signedOut} from '../features/auth/sessionSlice';
import {profileApi} from '../features/profile/profileApi';
import {connectivityChanged, selectIsOffline} from './deviceSlice';

const {getMe} = profileApi.endpoints;

async function createStoreWithProfile() {
  const context = await createTestStore({me: buildMe({displayName: 'Mira'})});
  await context.store.dispatch(getMe.initiate());
  return context;
}

async function loadStateFromStorage() {
  // The store notifies its subscribers of query actions in a microtask.
  jest.runAllTicks();
  const {store} = await createTestStore({isSignedIn: false});
  return store.getState();
}

test('restores the session token', async () => {
  await createTestStore();

  expect(selectToken(await loadStateFromStorage())).toBe('token-1');
});

test('restores a persisted query', async () => {
  await createStoreWithProfile();

  const {data} = getMe.select()(await loadStateFromStorage());

  expect(data?.displayName).toBe('Mira');
});

test('keeps a persisted query after a failed refetch', async () => {
  const {api, store} = await createStoreWithProfile();
  api.on('GET /me', networkFailure());
  await store.dispatch(getMe.initiate(undefined, {forceRefetch: true}));

  expect(getMe.select()(await loadStateFromStorage())).toMatchObject({
    isSuccess: true,
    data: {displayName: 'Mira'},
  });
});

test('leaves no token or profile in storage after sign-out', async () => {
  const {store} = await createStoreWithProfile();

  store.dispatch(signedOut({reason: 'logged_out'}));

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toMatch(/token-1|Mira/);
});

test('keeps the device state on sign-out', async () => {
  const {store} = await createTestStore();
  store.dispatch(connectivityChanged(false));

  store.dispatch(signedOut({reason: 'logged_out'}));

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('starts signed out when the stored session is corrupt', async () => {
  await AsyncStorage.setItem('jukepin:v1:slice:session', '{"token": "tok');

  expect(selectToken(await loadStateFromStorage())).toBeNull();
});

test('reports a failed write', async () => {
  jest
    .mocked(AsyncStorage.multiSet)
    .mockRejectedValueOnce(new Error('Disk is full'));

  const {services} = await createTestStore();

  expect(services.crashReporter.reports).toEqual([
    {message: 'Disk is full', context: 'storage'},
  ]);
});
