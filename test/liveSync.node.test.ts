/** Runs the live sync over real HTTP and WebSocket connections against the replay server. */
import {type ChildProcess, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';

import {combineSlices, configureStore} from '@reduxjs/toolkit';
import NodeWebSocket from 'ws';

import {baseApi} from '../src/api/baseApi';
import {
  selectToken,
  sessionSlice,
  signedIn,
} from '../src/features/auth/sessionSlice';
import {
  connectionSlice,
  selectConnectionStatus,
} from '../src/features/live/connectionSlice';
import {liveApi} from '../src/features/live/liveApi';
import {startLiveSync} from '../src/features/live/liveSync';
import {SILENCE_TIMEOUT_MS} from '../src/features/live/reconnectingSocket';
import {createNativeSocket} from '../src/services/native/socket';
import type {AppStore} from '../src/store';
import {FakeConnectivity} from './fakes/FakeConnectivity';
import {FakeCrashReporter} from './fakes/FakeCrashReporter';

const FINAL_VERSION = 7;
const FINAL_STATE = {nowPlaying: 'Neon Orchard', queue: ['Paper Moons']};

/** `ws` takes the same arguments as React Native's WebSocket, but throws on an unhandled error event. */
class PhoneWebSocket extends NodeWebSocket {
  constructor(...parameters: [string, undefined, NodeWebSocket.ClientOptions]) {
    super(...parameters);
    this.on('error', () => {});
  }
}

let replayServer: ChildProcess;
let apiUrl: string;
let stopSync: () => void;

beforeAll(async () => {
  Object.assign(globalThis, {WebSocket: PhoneWebSocket});
  replayServer = spawn(
    'poetry',
    ['-P', 'server', 'run', 'python', '-m', 'dev.player', 'replay'],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  [apiUrl] = await once(createInterface(replayServer.stdout!), 'line');
});

afterAll(async () => {
  replayServer.kill();
  await once(replayServer, 'exit');
});

beforeEach(() => {
  // Time runs at its normal speed, and a test can also skip ahead.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

/** The replay server reads the venue id as the name of a scenario. */
function startScenario(scenario: string) {
  const services = {
    apiUrl,
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
    createSocket: jest.fn(createNativeSocket),
  };
  const store = configureStore({
    reducer: combineSlices(baseApi, connectionSlice, sessionSlice),
    middleware: getDefault =>
      getDefault({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  }) as unknown as AppStore;
  store.dispatch(signedIn({token: 'token-1'}));
  stopSync = store.dispatch(startLiveSync(scenario, 'token-1'));

  const getSnapshot = () =>
    liveApi.endpoints.getLive.select(scenario)(store.getState()).data;

  function waitUntil(condition: () => boolean) {
    return new Promise<void>(resolve => {
      const checkCondition = () => condition() && resolve();
      store.subscribe(checkCondition);
      checkCondition();
    });
  }

  async function waitForFinalState() {
    await waitUntil(
      () =>
        getSnapshot()?.version === FINAL_VERSION &&
        selectConnectionStatus(store.getState()) === 'live',
    );
    return {
      nowPlaying: getSnapshot()?.nowPlaying?.track.title,
      queue: getSnapshot()?.queue.map(item => item.track.title),
    };
  }

  return {getSnapshot, services, store, waitForFinalState, waitUntil};
}

test.each(['in-order', 'gap', 'lost-tail', 'duplicate'])(
  'reaches the final queue on one connection in the %s scenario',
  async scenario => {
    const {services, waitForFinalState} = startScenario(scenario);

    expect(await waitForFinalState()).toEqual(FINAL_STATE);
    expect(services.createSocket).toHaveBeenCalledTimes(1);
  },
);

test('reconnects after the TCP connection is aborted', async () => {
  const {services, waitForFinalState} = startScenario('drop');

  expect(await waitForFinalState()).toEqual(FINAL_STATE);
  expect(services.createSocket).toHaveBeenCalledTimes(2);
});

test('reconnects when the connection stays open but goes silent', async () => {
  const {getSnapshot, services, store, waitForFinalState, waitUntil} =
    startScenario('silence');
  await waitUntil(() => (getSnapshot()?.version ?? 0) >= 2);

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(selectConnectionStatus(store.getState())).toBe('interrupted');
  expect(await waitForFinalState()).toEqual(FINAL_STATE);
  expect(services.createSocket).toHaveBeenCalledTimes(2);
});

test('signs out when the server closes with 4401', async () => {
  const {store, waitUntil} = startScenario('unauthorized');

  await waitUntil(() => selectToken(store.getState()) === null);

  expect(store.getState().session).toMatchObject({token: null});
});
