import {act, screen} from '@testing-library/react-native';

import type {LiveSnapshot, Me, Track, TrackPage} from '../src/api/types';
import {
  buildCheckIn,
  buildLiveSnapshot,
  buildMe,
  buildQueueItem,
  buildTrack,
} from './builders';
import type {FakeRequest, Routes} from './fakes/FakeApi';
import {pressButton} from './interactions';
import {buildPing, buildUpNextItem, SERVER_TIME} from './live';
import {renderApp} from './renderApp';

export const saltwater = buildTrack();
export const neonOrchard = buildTrack({
  id: 'track-2',
  title: 'Neon Orchard',
  artist: 'Velvet Static',
  genre: 'Disco',
  durationSec: 240,
});

/** A snapshot in which the patron's request for Neon Orchard is next. */
export const OWN_REQUEST_PENDING: Partial<LiveSnapshot> = {
  queue: [buildUpNextItem('request-9', neonOrchard)],
  ownRequestIds: ['request-9'],
};

export function buildTrackPage(
  items: Track[],
  overrides: Partial<TrackPage> = {},
): TrackPage {
  return {
    items: items.map(track => ({...track, venueId: 'venue-1'})),
    nextCursor: null,
    totalCount: items.length,
    isTotalCountCapped: false,
    ...overrides,
  };
}

type Options = {
  live?: Partial<LiveSnapshot>;
  creditBalance?: number;
  tracks?: Track[];
  routes?: Routes;
};

/**
 * Opens Browse while checked in. Needs Jest's fake timers.
 * Assign to the fields of `server` to change what the API answers next.
 */
export async function renderBrowse({
  live,
  creditBalance = 0,
  tracks = [neonOrchard, saltwater],
  routes,
}: Options = {}) {
  const server: {me: Me; live: LiveSnapshot; tracks: Track[]} = {
    me: buildMe({checkIn: buildCheckIn(), creditBalance}),
    live: buildLiveSnapshot({serverTime: SERVER_TIME, ...live}),
    tracks,
  };

  function listTracks({query: {q = '', genre}}: FakeRequest) {
    const items = server.tracks.filter(
      track =>
        track.title.toLowerCase().includes(String(q).toLowerCase()) &&
        (!genre || track.genre === genre),
    );
    return buildTrackPage(items);
  }

  function listGenres() {
    const names = new Set(server.tracks.map(track => track.genre));
    return {items: [...names].map(name => ({name, trackCount: 1}))};
  }

  function acceptRequest({body}: FakeRequest) {
    const {trackId} = body as {trackId: string};
    const item = buildQueueItem({
      track: server.tracks.find(track => track.id === trackId),
    });
    server.live = {
      ...server.live,
      queue: [...server.live.queue, buildUpNextItem(item.id, item.track)],
      ownRequestIds: [...server.live.ownRequestIds, item.id],
    };
    return item;
  }

  const context = await renderApp({
    route: 'Browse',
    params: {venueId: 'venue-1'},
    routes: {
      'GET /me': () => server.me,
      'GET /venues/:id/live': () => server.live,
      'GET /venues/:id/tracks': listTracks,
      'GET /venues/:id/genres': listGenres,
      'POST /queue': acceptRequest,
      ...routes,
    },
  });

  const {socketServer} = context.services;

  /** Changes the venue's state and makes the app resynchronize with it. */
  async function changeVenue(changes: Partial<LiveSnapshot>) {
    server.live = {
      ...server.live,
      ...changes,
      version: server.live.version + 1,
    };
    await act(async () =>
      socketServer.emit(buildPing(server.live.version, server.live.online)),
    );
  }

  return {...context, server, socketServer, acceptRequest, changeVenue};
}

export function findQueueButton(title: string) {
  return screen.findByRole('button', {name: new RegExp(`^Queue ${title}`)});
}

/** Opens Browse, then the sheet of Saltwater. */
export async function renderQueueSheet(options?: Options) {
  const context = await renderBrowse(options);
  await pressButton(/^Queue Saltwater/);
  await screen.findByRole('button', {name: 'Confirm'});
  return context;
}
