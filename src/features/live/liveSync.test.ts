import {act} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {buildCheckIn, buildMe, buildQueueItem} from '../../../test/builders';
import {errorResponse} from '../../../test/fakes/FakeApi';
import {
  advanceTime,
  buildPing,
  buildQueueEvent,
  buildUpNextItem,
  renderLive,
  installServerClock,
} from '../../../test/live';
import type {LiveSnapshot} from '../../api/types';
import type {AppStore} from '../../store';
import {selectToken} from '../auth/sessionSlice';
import {requestAccepted} from './liveActions';
import {selectIsStale, selectSnapshot} from './selectors';

const LIVE_ROUTE = 'GET /venues/:id/live';
const MAX_FIRST_BACKOFF_MS = 1000;

installServerClock();

function getQueueIds(store: AppStore) {
  return selectSnapshot(store.getState())?.queue.map(item => item.id);
}

function withQueue(snapshot: LiveSnapshot, version: number, titles: string[]) {
  return {
    ...snapshot,
    version,
    queue: titles.map(title => buildUpNextItem(title)),
  };
}

test('opens one connection to the checked-in venue with the session token', async () => {
  const {socketServer} = await renderLive();

  expect(socketServer.connections).toMatchObject([
    {url: 'wss://api.jukepin.test/venues/venue-1/events', token: 'token-1'},
  ]);
});

test('opens no connection without a check-in', async () => {
  const {socketServer} = await renderLive({me: {checkIn: null}});

  expect(socketServer.connections).toEqual([]);
});

test('applies consecutive events without a refetch', async () => {
  const {api, emit, store} = await renderLive();

  await emit(
    buildQueueEvent(2, {added: ['A']}),
    buildQueueEvent(3, {added: ['B']}),
    buildPing(3),
  );

  expect(getQueueIds(store)).toEqual(['A', 'B']);
  expect(api.getRequests(LIVE_ROUTE)).toHaveLength(1);
});

test('ignores a repeated event', async () => {
  const {emit, store} = await renderLive();

  await emit(
    buildQueueEvent(2, {added: ['A']}),
    buildQueueEvent(2, {added: ['A']}),
  );

  expect(getQueueIds(store)).toEqual(['A']);
});

test.each([
  ['a version gap', buildQueueEvent(3, {added: ['B']})],
  ['a ping with a newer version', buildPing(3)],
])('refetches the snapshot and /me on %s', async (_name, event) => {
  const {api, emit, server, store} = await renderLive();
  server.snapshot = withQueue(server.snapshot, 3, ['A', 'B']);

  await emit(event);

  expect(getQueueIds(store)).toEqual(['A', 'B']);
  expect(api.getRequests('GET /me')).toHaveLength(2);
});

test('applies the events that arrive during a refetch on top of its response', async () => {
  const {api, emit, server, store} = await renderLive();
  const response = withQueue(server.snapshot, 4, ['A', 'B', 'C']);
  api.on(
    LIVE_ROUTE,
    () => new Promise(resolve => setTimeout(resolve, 500, response)),
  );

  await emit(buildQueueEvent(3, {added: ['B']}));
  await emit(
    buildQueueEvent(4, {added: ['C']}),
    buildQueueEvent(5, {added: ['D']}),
  );
  await advanceTime(500);

  expect(getQueueIds(store)).toEqual(['A', 'B', 'C', 'D']);
  expect(api.getRequests(LIVE_ROUTE)).toHaveLength(2);
});

test('keeps an event that arrives during the refetch after an own request', async () => {
  const {api, emit, server, store} = await renderLive();
  const response = withQueue(server.snapshot, 2, ['A']);
  api.on(
    LIVE_ROUTE,
    () => new Promise(resolve => setTimeout(resolve, 500, response)),
  );
  act(() => store.dispatch(requestAccepted(buildQueueItem({id: 'A'}))));

  await emit(
    buildQueueEvent(2, {added: ['A']}),
    buildQueueEvent(3, {added: ['B']}),
  );
  await advanceTime(500);

  expect(getQueueIds(store)).toEqual(['A', 'B']);
});

test('is stale after a failed refetch until the next ping repeats it', async () => {
  const {api, emit, server, store} = await renderLive();
  api.on(LIVE_ROUTE, () => errorResponse(503, 'unavailable'));
  await emit(buildPing(2));
  expect(selectIsStale(store.getState())).toBe(true);

  api.on(LIVE_ROUTE, withQueue(server.snapshot, 2, ['A']));
  await emit(buildPing(2));

  expect(selectIsStale(store.getState())).toBe(false);
  expect(getQueueIds(store)).toEqual(['A']);
});

test('refetches after a reconnection, even at the same version', async () => {
  const {api, closeSocket, emit} = await renderLive();

  await closeSocket();
  await advanceTime(MAX_FIRST_BACKOFF_MS);
  await emit(buildPing(1));

  expect(api.getRequests(LIVE_ROUTE)).toHaveLength(2);
});

test('refetches at low priority after a reconnection', async () => {
  const {api, closeSocket, emit} = await renderLive();

  await closeSocket();
  await advanceTime(MAX_FIRST_BACKOFF_MS);
  await emit(buildPing(1));

  const priorities = [LIVE_ROUTE, 'GET /me', 'GET /me/requests'].map(
    route => api.getRequests(route).at(-1)?.headers.priority,
  );
  expect(priorities).toEqual(['u=7', 'u=7', 'u=7']);
});

test('stays stale when the socket drops during a refetch', async () => {
  const {api, closeSocket, emit, server, store} = await renderLive();
  const response = withQueue(server.snapshot, 2, ['A']);
  api.on(
    LIVE_ROUTE,
    () => new Promise(resolve => setTimeout(resolve, 100, response)),
  );

  await emit(buildPing(2));
  await closeSocket();
  await advanceTime(100);

  expect(selectIsStale(store.getState())).toBe(true);
});

test('signs out on close code 4401', async () => {
  const {closeSocket, store} = await renderLive();

  await closeSocket(4401);

  expect(selectToken(store.getState())).toBeNull();
});

test('does not reconnect after close code 4403 once /me has no check-in', async () => {
  const {closeSocket, server, socketServer} = await renderLive();
  server.me = buildMe();

  await closeSocket(4403);
  await advanceTime(MAX_FIRST_BACKOFF_MS);

  expect(socketServer.connections).toHaveLength(1);
});

test('moves the connection to the venue of a new check-in', async () => {
  const {closeSocket, server, socketServer} = await renderLive();
  server.me = buildMe({
    checkIn: buildCheckIn({id: 'check-in-2', venueId: 'venue-2'}),
  });

  await closeSocket(4403);
  await advanceTime(MAX_FIRST_BACKOFF_MS);

  expect(socketServer.connections.slice(1)).toMatchObject([
    {url: 'wss://api.jukepin.test/venues/venue-2/events'},
  ]);
});

test('reloads an open Browse screen when the playlist changes', async () => {
  const tracksRoute = 'GET /venues/:id/tracks';
  const {api, emit} = await renderLive({
    route: 'Browse',
    params: {venueId: 'venue-1'},
    routes: {
      [tracksRoute]: {items: [], nextCursor: null, totalCount: 0},
      'GET /venues/:id/genres': {items: []},
    },
  });
  const requestCount = api.getRequests(tracksRoute).length;

  await emit({
    type: 'playlistChanged',
    version: 2,
    activePlaylist: {id: 'playlist-1', name: 'Sunset Soul', endsAt: null},
    closesAt: null,
  });

  expect(api.getRequests(tracksRoute)).toHaveLength(requestCount + 1);
});

describe('in the background', () => {
  test('closes the socket and does not reconnect', async () => {
    const {socketServer} = await renderLive();

    setAppState('background');
    await advanceTime(120_000);

    expect(socketServer.openCount).toBe(0);
    expect(socketServer.connections).toHaveLength(1);
  });

  test('resumes with the current queue on return', async () => {
    const {server, socketServer, store} = await renderLive();
    setAppState('background');
    server.snapshot = withQueue(server.snapshot, 5, ['A']);

    setAppState('active');
    await advanceTime();

    expect(socketServer.openCount).toBe(1);
    expect(getQueueIds(store)).toEqual(['A']);
  });
});

test('reconnects without backoff when the network returns', async () => {
  const {services, socketServer} = await renderLive();
  act(() => services.connectivity.setOnline(false));

  act(() => services.connectivity.setOnline(true));
  await advanceTime();

  expect(socketServer.connections).toHaveLength(2);
});
