import {fireEvent, screen} from '@testing-library/react-native';
import {LinearGradient} from 'expo-linear-gradient';

import {errorResponse, pendingResponse} from '../../../test/fakes/FakeApi';
import {
  advanceTime,
  buildNowPlaying,
  buildPing,
  buildQueueEvent,
  buildUpNextItem,
  installServerClock,
  listUpNextRows,
  renderLive,
  SERVER_TIME_MS,
} from '../../../test/live';
import {getCurrentRoute, restartApp} from '../../../test/renderApp';

const LIVE_ROUTE = 'GET /venues/:id/live';

installServerClock();

function getProgressBar() {
  return screen.getByRole('progressbar', {name: 'Track progress'});
}

test('leads to Discover when not checked in', async () => {
  await renderLive({me: {checkIn: null}});

  fireEvent.press(screen.getByRole('button', {name: 'Find a venue'}));
  await advanceTime();

  expect(getCurrentRoute()?.name).toBe('Discover');
});

test('shows a skeleton while the snapshot loads', async () => {
  await renderLive({routes: {[LIVE_ROUTE]: pendingResponse}});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('retries a failed load', async () => {
  const {api, server} = await renderLive({
    routes: {[LIVE_ROUTE]: () => errorResponse(503, 'unavailable')},
  });
  api.on(LIVE_ROUTE, server.snapshot);

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  await advanceTime();

  expect(screen.getByText('Between tracks')).toBeOnTheScreen();
});

test('opens Browse for the venue', async () => {
  await renderLive();

  fireEvent.press(screen.getByRole('button', {name: 'Browse music'}));
  await advanceTime();

  expect(getCurrentRoute()).toMatchObject({
    name: 'Browse',
    params: {venueId: 'venue-1'},
  });
});

describe('now playing', () => {
  test('takes the tint from the artwork', async () => {
    await renderLive({
      snapshot: {
        nowPlaying: buildNowPlaying('Tidal', 0, {dominantColor: '#e0452d'}),
      },
    });

    expect(
      screen.UNSAFE_getAllByType(LinearGradient)[0]?.props.colors[0],
    ).toMatch(/^#e0452d/);
  });

  test('advances the progress with time', async () => {
    await renderLive({snapshot: {nowPlaying: buildNowPlaying('Tidal', 50)}});

    await advanceTime(10_000);

    expect(getProgressBar()).toHaveTextContent('1:00-2:20');
  });

  test('shows 25% of a 200 s track after 50 s on a device clock 7 minutes ahead', async () => {
    jest.setSystemTime(SERVER_TIME_MS + 7 * 60_000);

    await renderLive({
      snapshot: {nowPlaying: buildNowPlaying('Tidal', 50, {durationSec: 200})},
    });

    expect(getProgressBar()).toHaveAccessibilityValue({now: 25});
    expect(screen.getByText('Now playing')).toBeOnTheScreen();
  });

  test('ignores a change of the device clock', async () => {
    await renderLive({snapshot: {nowPlaying: buildNowPlaying('Tidal', 50)}});

    jest.setSystemTime(SERVER_TIME_MS - 3_600_000);
    await advanceTime(1000);

    expect(getProgressBar()).toHaveTextContent('0:51-2:29');
  });

  test('shows no NaN or negative time for a track of unknown duration', async () => {
    await renderLive({
      snapshot: {
        nowPlaying: buildNowPlaying('Tidal', 400, {durationSec: 0}),
        queue: [buildUpNextItem('Saltwater')],
      },
    });

    expect(getProgressBar()).toHaveTextContent('6:40-:--');
    expect(listUpNextRows()[0]).toHaveTextContent(/<1 min$/);
  });

  test('keeps the mark on an own request that starts playing', async () => {
    const {emit} = await renderLive({
      snapshot: {queue: [buildUpNextItem('Tidal')], ownRequestIds: ['Tidal']},
    });

    await emit(buildQueueEvent(2, {removed: ['Tidal']}), {
      type: 'nowPlaying',
      version: 3,
      nowPlaying: buildNowPlaying('Tidal'),
    });

    expect(listUpNextRows()).toHaveLength(0);
    expect(screen.getByText('Yours')).toBeOnTheScreen();
  });
});

describe('the balance', () => {
  test('is hidden at a free venue', async () => {
    await renderLive({me: {creditBalance: 4}});

    expect(screen.queryByLabelText('Balance: 4 credits')).toBeNull();
  });

  test('appears when the venue becomes paid', async () => {
    const {emit} = await renderLive({me: {creditBalance: 4}});

    await emit({type: 'modeChanged', version: 2, mode: 'paid'});

    expect(
      screen.getByRole('button', {name: 'Balance: 4 credits'}),
    ).toBeOnTheScreen();
  });

  test('comes from /me, not from an unordered balance event', async () => {
    const {emit, server} = await renderLive({
      snapshot: {mode: 'paid'},
      me: {creditBalance: 4},
    });
    server.me = {...server.me, creditBalance: 2};

    await emit({type: 'balance', creditBalance: 3});

    expect(
      screen.getByRole('button', {name: 'Balance: 2 credits'}),
    ).toBeOnTheScreen();
  });
});

describe('a lost connection', () => {
  test('marks a silent socket stale, reconnects and shows the current state', async () => {
    const {emit, server, socketServer} = await renderLive({
      snapshot: {
        nowPlaying: buildNowPlaying('A'),
        queue: ['B', 'C', 'D'].map(title => buildUpNextItem(title)),
      },
    });
    server.snapshot = {
      ...server.snapshot,
      version: 5,
      nowPlaying: buildNowPlaying('C'),
      queue: [buildUpNextItem('D')],
    };

    await advanceTime(25_000);
    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    await advanceTime(1000);
    await emit(buildPing(5));

    expect(socketServer.connections).toHaveLength(2);
    expect(screen.queryByText('Reconnecting…')).toBeNull();
    expect(screen.getByText('C')).toBeOnTheScreen();
    expect(listUpNextRows()).toHaveLength(1);
  });

  test('hides the waits', async () => {
    const {closeSocket} = await renderLive({
      snapshot: {queue: [buildUpNextItem('Saltwater')]},
    });

    await closeSocket();

    expect(listUpNextRows()[0]).toHaveTextContent('1SaltwaterNina Okoye');
  });

  test('shows the last track as stale after a cold start offline', async () => {
    const {emit} = await renderLive();
    await emit({
      type: 'nowPlaying',
      version: 2,
      nowPlaying: buildNowPlaying('Tidal'),
    });

    await restartApp({route: 'Live', isOffline: true});
    await advanceTime(120_000);

    expect(screen.getByText('Tidal')).toBeOnTheScreen();
    expect(screen.getByText('Last heard')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('explains a cold start offline with no stored snapshot', async () => {
    await renderLive({routes: {[LIVE_ROUTE]: pendingResponse}});

    await restartApp({route: 'Live', isOffline: true});

    expect(
      screen.getByText('The queue loads as soon as you’re back online.'),
    ).toBeOnTheScreen();
  });
});
