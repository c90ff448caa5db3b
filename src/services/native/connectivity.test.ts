import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';

import {createNativeConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(jest.clearAllMocks);

function subscribeToConnectivity() {
  const connectivity = createNativeConnectivity('https://api.example.com');
  const listener = jest.fn();
  connectivity.subscribe(listener);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  function emitState(
    isConnected: boolean | null,
    isInternetReachable: boolean | null,
  ) {
    handleState({isConnected, isInternetReachable} as NetInfoState);
  }
  return {connectivity, emitState, listener};
}

test('checks reachability against the API on both platforms', () => {
  subscribeToConnectivity();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: 'https://api.example.com/health',
      useNativeReachability: false,
    }),
  );
});

test.each([
  ['a reachable API', true, true, true],
  ['Wi-Fi with no route to the API', true, false, false],
  ['no network', false, null, false],
  ['an unknown state at launch', null, null, true],
])('classifies %s', (_name, isConnected, isReachable, expectedIsOnline) => {
  const {emitState, listener} = subscribeToConnectivity();

  emitState(isConnected, isReachable);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test('stays offline until a running check succeeds', () => {
  const {emitState, listener} = subscribeToConnectivity();
  emitState(true, false);

  emitState(true, null);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test.each([
  ['refreshes while online', true, 1],
  ['leaves the check to polling while offline', false, 0],
])('%s', (_name, isReachable, expectedRefreshCount) => {
  const {connectivity, emitState} = subscribeToConnectivity();
  emitState(true, isReachable);

  connectivity.refresh();

  expect(NetInfo.refresh).toHaveBeenCalledTimes(expectedRefreshCount);
});
