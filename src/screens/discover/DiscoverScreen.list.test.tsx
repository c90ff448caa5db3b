import {act, screen, waitFor} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {
  buildVenueAt,
  createLocation,
  getListedNames,
  renderDiscover,
} from '../../../test/discoverFixtures';
import {errorResponse, pendingResponse} from '../../../test/fakes/FakeApi';
import {pressButton} from '../../../test/interactions';
import {advanceTime} from '../../../test/live';
import {getCurrentRoute} from '../../../test/renderApp';

const LOUNGE = buildVenueAt('Harbour Lounge', 120);
const FOX = buildVenueAt('The Copper Fox', 800, {mode: 'paid'});
const LANTERN = buildVenueAt('The Old Lantern', 50, {online: false});

test('lists online venues first, then by distance', async () => {
  await renderDiscover([LANTERN, FOX, LOUNGE]);

  await waitFor(() =>
    expect(getListedNames()).toEqual([
      'Harbour Lounge',
      'The Copper Fox',
      'The Old Lantern',
    ]),
  );
});

test("gives a row's state, playlist, mode and distance", async () => {
  await renderDiscover([FOX]);

  expect(
    await screen.findByRole('button', {
      name: 'The Copper Fox, Online, Sunset Soul, Paid, 800 m',
    }),
  ).toBeOnTheScreen();
});

test.each([
  [LOUNGE, 'Figtree-Bold'],
  [LANTERN, 'Figtree-Regular'],
])('sets the name of $name in its own weight', async (venue, fontFamily) => {
  await renderDiscover([venue]);

  expect(await screen.findByText(venue.name)).toHaveStyle({fontFamily});
});

test('says "Temporarily offline" during a scheduled slot', async () => {
  await renderDiscover([{...LANTERN, nextOpenAt: '2020-01-01T20:00:00Z'}]);

  expect(await screen.findByText('Temporarily offline')).toBeOnTheScreen();
});

test('opens the venue of a row', async () => {
  await renderDiscover([LOUNGE]);

  await pressButton(/^Harbour Lounge/);

  await screen.findByRole('button', {name: 'Check in'});
  expect(getCurrentRoute()?.params).toEqual({venueId: 'Harbour Lounge'});
});

test('sends coordinates rounded to 3 decimals', async () => {
  const position = {lat: 51.451234, lng: -2.595678, accuracyM: 10};

  const {api} = await renderDiscover([], {
    services: {location: createLocation({position})},
  });

  await screen.findByText('No venues near you yet.');
  expect(api.getRequests('GET /venues').map(({query}) => query)).toEqual([
    {lat: 51.451, lng: -2.596, radiusM: 25_000},
  ]);
});

test('shows a skeleton while the list loads', async () => {
  await renderDiscover([], {routes: {'GET /venues': pendingResponse}});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('leads from the empty state to the area search', async () => {
  await renderDiscover([]);

  await pressButton('Search another area');

  expect(screen.getByPlaceholderText('Town or city')).toBeOnTheScreen();
});

test('loads the list on a retry after a server error', async () => {
  const {api} = await renderDiscover([], {
    routes: {'GET /venues': () => errorResponse(500, 'internal_error')},
  });
  await screen.findByText('Couldn’t load venues');
  api.on('GET /venues', {items: [LOUNGE]});

  await pressButton('Try again');

  expect(await screen.findByText('Harbour Lounge')).toBeOnTheScreen();
});

test('refreshes the list after 30 s', async () => {
  const {api} = await renderDiscover([LANTERN]);
  await screen.findByText('Offline · 1');
  api.on('GET /venues', {items: [{...LANTERN, online: true}]});

  await advanceTime(30_000);

  expect(screen.getByText('Playing now · 1')).toBeOnTheScreen();
});

test('keeps the list, marked stale, when a refresh fails', async () => {
  const {api} = await renderDiscover([LOUNGE]);
  await screen.findByText('Harbour Lounge');
  api.on('GET /venues', () => errorResponse(503, 'unavailable'));

  await advanceTime(30_000);

  expect(screen.getByText('Couldn’t refresh venues')).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Harbour Lounge']);
});

describe('in the background', () => {
  async function renderInBackground() {
    const context = await renderDiscover([LOUNGE]);
    await screen.findByText('Harbour Lounge');
    act(() => setAppState('background'));
    await advanceTime(600_000);
    // Jest counts queued microtasks as timers.
    jest.runAllTicks();
    return context;
  }

  test('requests no venues', async () => {
    const {api} = await renderInBackground();

    expect(api.getRequests('GET /venues')).toHaveLength(1);
  });

  test('reads no position', async () => {
    const {services} = await renderInBackground();

    expect(services.location.reads).toHaveLength(1);
  });

  test('leaves no timer running', async () => {
    await renderInBackground();

    expect(jest.getTimerCount()).toBe(0);
  });

  test('keeps the list on screen while it reloads on return', async () => {
    const {api} = await renderInBackground();
    api.on('GET /venues', pendingResponse);

    act(() => setAppState('active'));

    await waitFor(() => expect(api.getRequests('GET /venues')).toHaveLength(2));
    expect(getListedNames()).toEqual(['Harbour Lounge']);
  });
});

test('stops refreshing the list while Venue covers it', async () => {
  const {api} = await renderDiscover([LOUNGE]);
  await pressButton(/^Harbour Lounge/);

  await advanceTime(90_000);

  expect(api.getRequests('GET /venues')).toHaveLength(1);
});
