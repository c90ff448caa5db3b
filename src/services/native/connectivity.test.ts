import NetInfo, {type NetInfoState} from '@react-native-community/netinfo';
import axios from 'axios';

import {createNativeConnectivity} from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = {type: 'wifi', isConnected: true};
const CELLULAR = {type: 'cellular', isConnected: true};
const NO_NETWORK = {type: 'none', isConnected: false};

const sendProbe = jest.spyOn(axios, 'head');

beforeEach(() => {
  jest.clearAllMocks();
  sendProbe.mockReset().mockResolvedValue({status: 204});
});

function subscribeToConnectivity() {
  const listener = jest.fn();
  const unsubscribe = createNativeConnectivity(
    'https://api.example.com',
  ).subscribe(listener);
  const [handleState] = jest.mocked(NetInfo.addEventListener).mock.calls[0];

  async function emitState(state: object) {
    handleState(state as NetInfoState);
    await jest.advanceTimersByTimeAsync(0);
  }
  return {emitState, listener, unsubscribe};
}

test('probes the health route of the API', async () => {
  const {emitState} = subscribeToConnectivity();

  await emitState(WIFI);

  expect(sendProbe.mock.calls[0][0]).toBe('https://api.example.com/health');
});

test('turns off the probe that NetInfo sends to Google', () => {
  subscribeToConnectivity();

  const [configuration] = jest.mocked(NetInfo.configure).mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

test('is online on a network that reaches the API but not the internet', async () => {
  const {emitState, listener} = subscribeToConnectivity();

  await emitState({...WIFI, isInternetReachable: false});

  expect(listener.mock.calls).toEqual([[true]]);
});

test('is offline on a network that reaches the internet but not the API', async () => {
  const {emitState, listener} = subscribeToConnectivity();
  sendProbe.mockRejectedValue(new Error('Network Error'));

  await emitState({...WIFI, isInternetReachable: true});

  expect(listener.mock.calls).toEqual([[false]]);
});

test('is offline behind a captive portal', async () => {
  const {emitState, listener} = subscribeToConnectivity();
  sendProbe.mockResolvedValue({status: 200});

  await emitState(WIFI);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('is offline without a network', async () => {
  const {emitState, listener} = subscribeToConnectivity();

  await emitState(NO_NETWORK);

  expect(listener.mock.calls).toEqual([[false]]);
});

test('recovers by itself when the route to the API returns', async () => {
  const {emitState, listener} = subscribeToConnectivity();
  sendProbe.mockRejectedValueOnce(new Error('Network Error'));
  await emitState(WIFI);

  await jest.advanceTimersByTimeAsync(3_000);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('lets a running probe finish when the same network is reported again', async () => {
  const {emitState} = subscribeToConnectivity();
  sendProbe.mockReturnValue(new Promise(() => {}));
  await emitState(WIFI);

  await emitState(WIFI);

  expect(sendProbe).toHaveBeenCalledTimes(1);
});

test('ignores a probe that began on the previous network', async () => {
  const {emitState, listener} = subscribeToConnectivity();
  sendProbe.mockReturnValueOnce(
    new Promise((_resolve, reject) => setTimeout(reject, 1_000)),
  );
  await emitState(WIFI);

  await emitState(CELLULAR);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(listener.mock.calls).toEqual([[true]]);
});

test('stops probing when the listener unsubscribes', async () => {
  const {emitState, unsubscribe} = subscribeToConnectivity();
  await emitState(WIFI);

  unsubscribe();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sendProbe).toHaveBeenCalledTimes(1);
});
