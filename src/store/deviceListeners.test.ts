import {waitFor} from '@testing-library/react-native';

import {setAppState} from '../../test/appState';
import {createTestStore} from '../../test/renderApp';
import {profileApi} from '../features/profile/profileApi';
import {startDeviceListeners} from './deviceListeners';
import {selectIsForeground, selectIsOffline} from './deviceSlice';

async function startListening() {
  const {api, services, store} = await createTestStore();
  startDeviceListeners(store, services.connectivity);
  await store.dispatch(profileApi.endpoints.getMe.initiate());
  return {api, connectivity: services.connectivity, store};
}

test('records that the device is offline', async () => {
  const {connectivity, store} = await startListening();

  connectivity.setOnline(false);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('refetches subscribed queries when connectivity returns', async () => {
  const {api, connectivity} = await startListening();
  connectivity.setOnline(false);

  connectivity.setOnline(true);

  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
});

test.each([
  ['background', false],
  ['inactive', true],
] as const)(
  'app state %s sets isForeground to %p',
  async (status, expected) => {
    const {store} = await startListening();

    setAppState(status);

    expect(selectIsForeground(store.getState())).toBe(expected);
  },
);

test('refetches subscribed queries on return to the foreground', async () => {
  const {api} = await startListening();
  setAppState('background');

  setAppState('active');

  await waitFor(() => expect(api.getRequests('GET /me')).toHaveLength(2));
});

test('does not watch connectivity in the background', async () => {
  const {connectivity} = await startListening();

  setAppState('background');

  expect(connectivity.listeners.size).toBe(0);
});

test('learns on return that the connection was lost in the background', async () => {
  const {connectivity, store} = await startListening();
  setAppState('background');
  connectivity.setOnline(false);

  setAppState('active');

  expect(selectIsOffline(store.getState())).toBe(true);
});
