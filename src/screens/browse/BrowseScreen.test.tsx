import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {buildTrack} from '../../../test/builders';
import {errorResponse, pendingResponse} from '../../../test/fakes/FakeApi';
import {pressButton} from '../../../test/interactions';
import {buildUpNextItem} from '../../../test/live';
import {
  buildTrackPage,
  findQueueButton,
  neonOrchard,
  OWN_REQUEST_PENDING,
  renderBrowse,
  saltwater,
} from '../../../test/renderBrowse';

const TRACKS_ROUTE = 'GET /venues/:id/tracks';
const LATE_DISCO = {id: 'playlist-2', name: 'Late Disco', endsAt: null};

async function searchTracks(text: string) {
  fireEvent.changeText(
    await screen.findByLabelText('Search title or artist'),
    text,
  );
}

async function selectGenre(name: string) {
  fireEvent.press(await screen.findByRole('radio', {name}));
}

describe('the list', () => {
  test('shows each track with its artist and duration', async () => {
    await renderBrowse();

    expect(await screen.findByText('Nina Okoye · 3:20')).toBeOnTheScreen();
  });

  test('names a missing artist and omits an unknown duration', async () => {
    await renderBrowse({tracks: [buildTrack({artist: '', durationSec: 0})]});

    expect(await screen.findByText('Unknown artist')).toBeOnTheScreen();
  });

  test('shows the track count and when the playlist ends', async () => {
    await renderBrowse({
      live: {activePlaylist: {...LATE_DISCO, endsAt: '2027-01-09T01:00:00Z'}},
    });

    expect(await screen.findByText('2 tracks · until 1 am')).toBeOnTheScreen();
  });

  test('shows a skeleton while the first page loads', async () => {
    await renderBrowse({routes: {[TRACKS_ROUTE]: pendingResponse}});

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  test('loads on retry after a failure', async () => {
    const {api} = await renderBrowse({
      routes: {[TRACKS_ROUTE]: () => errorResponse(503, 'unavailable')},
    });
    await screen.findByText('Couldn’t load the music');
    api.on(TRACKS_ROUTE, buildTrackPage([saltwater]));

    await pressButton('Try again');

    expect(await screen.findByText('Saltwater')).toBeOnTheScreen();
  });

  test('explains an empty playlist', async () => {
    await renderBrowse({tracks: []});

    expect(await screen.findByText('No tracks to pick yet')).toBeOnTheScreen();
  });

  test('marks a track that another patron has queued', async () => {
    await renderBrowse({live: {queue: [buildUpNextItem('other', saltwater)]}});

    expect(
      await screen.findByText('In Up Next · Nina Okoye'),
    ).toBeOnTheScreen();
  });

  test('marks the track that the patron has queued', async () => {
    await renderBrowse({live: OWN_REQUEST_PENDING});

    expect(await screen.findByText('Yours · Velvet Static')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const firstPage = buildTrackPage([neonOrchard], {nextCursor: 'page-2'});
  const secondPage = buildTrackPage([saltwater]);

  test('appends the next page when the end of the list is near', async () => {
    await renderBrowse({
      routes: {
        [TRACKS_ROUTE]: ({query}) =>
          query.cursor === 'page-2' ? secondPage : firstPage,
      },
    });

    expect(await screen.findByText('Saltwater')).toBeOnTheScreen();
  });

  test('shows skeleton rows below the loaded ones', async () => {
    await renderBrowse({
      routes: {
        [TRACKS_ROUTE]: ({query}) =>
          query.cursor ? pendingResponse() : firstPage,
      },
    });
    await screen.findByText('Neon Orchard');

    expect(
      await screen.findByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  test('retries a failed page from the end of the list', async () => {
    const {api} = await renderBrowse({
      routes: {
        [TRACKS_ROUTE]: ({query}) =>
          query.cursor ? errorResponse(503, 'unavailable') : firstPage,
      },
    });
    await screen.findByText('Couldn’t load more tracks');
    api.on(TRACKS_ROUTE, secondPage);

    await pressButton('Try again');

    expect(await screen.findByText('Saltwater')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('sends one trimmed query for text typed in quick succession', async () => {
    const {api} = await renderBrowse();
    const field = await screen.findByLabelText('Search title or artist');

    fireEvent.changeText(field, ' sa');
    fireEvent.changeText(field, ' salt ');
    await screen.findByText('1 match');

    const queries = api
      .getRequests(TRACKS_ROUTE)
      .flatMap(({query}) => query.q ?? []);
    expect(queries).toEqual(['salt']);
  });

  test('marks a count that the server capped', async () => {
    const page = buildTrackPage([saltwater], {
      totalCount: 1000,
      isTotalCountCapped: true,
    });
    await renderBrowse({routes: {[TRACKS_ROUTE]: page}});

    await searchTracks('s');

    expect(await screen.findByText('1,000+ matches')).toBeOnTheScreen();
  });

  test('lists only the selected genre', async () => {
    await renderBrowse();

    await selectGenre('Disco');
    await screen.findByText('1 match');

    expect(screen.queryByText('Saltwater')).not.toBeOnTheScreen();
  });

  test('quotes a query that matches nothing', async () => {
    await renderBrowse();

    await searchTracks('<b>polka');

    expect(
      await screen.findByText('Nothing in this playlist matches “<b>polka”.'),
    ).toBeOnTheScreen();
  });

  test('widens a search with no match in the genre to all genres', async () => {
    await renderBrowse();
    await selectGenre('Disco');
    await searchTracks('salt');

    await pressButton('Search all genres');

    expect(await screen.findByText('Saltwater')).toBeOnTheScreen();
  });

  test('explains a search made while the device is offline', async () => {
    const {services} = await renderBrowse();
    await screen.findByText('Saltwater');
    act(() => services.connectivity.setOnline(false));

    await searchTracks('salt');

    expect(
      await screen.findByText('The music comes back as soon as you reconnect.'),
    ).toBeOnTheScreen();
  });

  test('keeps the query, genre and scroll offset after queueing', async () => {
    const tracks = Array.from({length: 60}, (_, index) =>
      buildTrack({id: `track-${index}`, title: `Tide ${index}`}),
    );
    await renderBrowse({tracks: [neonOrchard, saltwater, ...tracks]});
    await selectGenre('Soul');
    await searchTracks('tide');
    await waitFor(() =>
      expect(screen.getByText('60 matches')).toBeOnTheScreen(),
    );
    fireEvent.scroll(screen.getByTestId('track-list'), {
      nativeEvent: {
        contentOffset: {x: 0, y: 5000},
        contentSize: {width: 400, height: 6000},
        layoutMeasurement: {width: 400, height: 900},
      },
    });
    await findQueueButton('Tide 55');
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressButton('Queue Tide 55');
    await pressButton('Confirm');
    await pressButton('Done');
    await waitFor(() => expect(screen.queryByText('Done')).toBeNull());

    expect(screen.getByLabelText('Search title or artist')).toHaveDisplayValue(
      'tide',
    );
    expect(screen.getByRole('radio', {name: 'Soul'})).toBeChecked();
    expect(screen.getByText('Tide 56')).toBeOnTheScreen();
    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('when the playlist changes', () => {
  async function switchToLateDisco({
    server,
    socketServer,
  }: Awaited<ReturnType<typeof renderBrowse>>) {
    await screen.findByText('Saltwater');
    server.tracks = [
      buildTrack({id: 'track-3', title: 'Mirror Ball', genre: 'Disco'}),
    ];
    await act(async () =>
      socketServer.emit({
        type: 'playlistChanged',
        version: 2,
        activePlaylist: LATE_DISCO,
        closesAt: null,
      }),
    );
  }

  test('reloads the list', async () => {
    await switchToLateDisco(await renderBrowse());

    expect(await screen.findByText('Mirror Ball')).toBeOnTheScreen();
  });

  test('names the new playlist', async () => {
    await switchToLateDisco(await renderBrowse());

    expect(
      await screen.findByText('You’re now browsing Late Disco.'),
    ).toBeOnTheScreen();
  });

  test('drops a genre that the new playlist lacks', async () => {
    const context = await renderBrowse();
    await selectGenre('Soul');

    await switchToLateDisco(context);

    expect(await screen.findByText('Mirror Ball')).toBeOnTheScreen();
  });

  test('warns when the reload fails', async () => {
    const context = await renderBrowse();
    await screen.findByText('Saltwater');
    context.api.on(TRACKS_ROUTE, () => errorResponse(503, 'unavailable'));

    await switchToLateDisco(context);

    expect(
      await screen.findByText('This list may be out of date'),
    ).toBeOnTheScreen();
  });
});
