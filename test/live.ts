import {act, screen} from '@testing-library/react-native';

import type {
  LiveSnapshot,
  Me,
  NowPlaying,
  RequestRecord,
  SocketEvent,
  Track,
  UpNextItem,
} from '../src/api/types';
import {
  buildCheckIn,
  buildLiveSnapshot,
  buildMe,
  buildPage,
  buildTrack,
} from './builders';
import {renderApp, type TestOptions} from './renderApp';

export const SERVER_TIME = '2027-01-08T21:00:00.000Z';
export const SERVER_TIME_MS = Date.parse(SERVER_TIME);

/** The item's id is its title, so that tests can name it in events. */
export function buildUpNextItem(
  title: string,
  track: Partial<Track> = {},
  source: UpNextItem['source'] = 'patron',
): UpNextItem {
  return {id: title, source, track: buildTrack({id: title, title, ...track})};
}

export function buildNowPlaying(
  title: string,
  elapsedSec = 0,
  track: Partial<Track> = {},
): NowPlaying {
  return {
    queueItemId: title,
    track: buildTrack({id: title, title, ...track}),
    startedAt: new Date(SERVER_TIME_MS - elapsedSec * 1000).toISOString(),
  };
}

export function buildQueueEvent(
  version: number,
  {added = [], removed = []}: {added?: string[]; removed?: string[]},
): Extract<SocketEvent, {type: 'queue'}> {
  return {
    type: 'queue',
    version,
    addedItems: added.map(title => ({
      item: buildUpNextItem(title),
      beforeQueueItemId: null,
    })),
    removedItemIds: removed,
  };
}

export function buildPing(version: number, online = true): SocketEvent {
  return {type: 'ping', version, online, serverTime: SERVER_TIME};
}

/** Starts each test of the file at `SERVER_TIME`. Call it at the top level. */
export function installServerClock() {
  beforeEach(() => jest.setSystemTime(SERVER_TIME_MS));
}

export function listUpNextRows() {
  return screen.queryAllByTestId('up-next-row');
}

/** With no argument it lets pending responses settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

type LiveOptions = Omit<TestOptions, 'me'> & {
  snapshot?: Partial<LiveSnapshot>;
  me?: Partial<Me>;
  requests?: RequestRecord[];
};

/**
 * Renders the app checked in and connected, on Live by default. Needs `installServerClock`.
 * Assign to the fields of `server` to change what the API answers next.
 */
export async function renderLive({
  snapshot,
  me,
  requests = [],
  ...options
}: LiveOptions = {}) {
  const server = {
    snapshot: buildLiveSnapshot({serverTime: SERVER_TIME, ...snapshot}),
    me: buildMe({checkIn: buildCheckIn(), ...me}),
    requests,
  };
  const routes = {
    'GET /me': () => server.me,
    'GET /me/requests': () => buildPage(server.requests),
    'GET /venues/:id/live': () => server.snapshot,
    ...options.routes,
  };
  const context = await renderApp({route: 'Live', ...options, routes});
  const {socketServer} = context.services;

  async function emit(...events: SocketEvent[]) {
    act(() => events.forEach(event => socketServer.emit(event)));
    await advanceTime();
  }

  async function closeSocket(code?: number) {
    act(() => socketServer.close(code));
    await advanceTime();
  }

  await advanceTime();
  await emit(buildPing(server.snapshot.version));
  return {...context, closeSocket, emit, routes, server, socketServer};
}

export function buildMeAfterCheckIn(
  endReason: NonNullable<Me['lastCheckIn']>['endReason'],
): Me {
  return buildMe({
    lastCheckIn: {
      venueId: 'venue-1',
      venueName: 'Harbour Lounge',
      endedAt: SERVER_TIME,
      endReason,
    },
  });
}

export function rejectRequest(
  request: RequestRecord,
  rejectReason: string,
): RequestRecord {
  return {
    ...request,
    status: 'rejected',
    rejectReason,
    refunded: request.creditsSpent > 0,
  };
}
