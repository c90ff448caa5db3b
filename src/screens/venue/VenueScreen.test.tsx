import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildVenueDetail} from '../../../test/builders';
import {buildVenueAt, renderDiscover} from '../../../test/discoverFixtures';
import {
  errorResponse,
  pendingResponse,
  type RouteHandler,
} from '../../../test/fakes/FakeApi';
import {pressButton} from '../../../test/interactions';
import {renderApp} from '../../../test/renderApp';

const DAY_MS = 86_400_000;

function renderVenue(handler: RouteHandler) {
  return renderApp({
    route: 'Venue',
    params: {venueId: 'venue-1'},
    routes: {'GET /venues/:id': handler},
  });
}

function buildSlot(dayOffset: number) {
  const startMs = Date.now() + dayOffset * DAY_MS;
  return {
    startsAt: new Date(startMs).toISOString(),
    endsAt: new Date(startMs + DAY_MS / 6).toISOString(),
    playlistName: `Playlist ${dayOffset}`,
  };
}

test.each(['Harbour Lounge', '14 Welsh Back, Bristol', 'Online', 'Free'])(
  'shows "%s"',
  async text => {
    await renderVenue(buildVenueDetail());

    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('states the cost at a paid venue', async () => {
  await renderVenue(buildVenueDetail({mode: 'paid'}));

  expect(await screen.findByText('1 credit a track')).toBeOnTheScreen();
});

test.each([
  [/^Back tomorrow, /, buildSlot(1).startsAt],
  ['Temporarily offline', buildSlot(-0.1).startsAt],
  ['No music scheduled', null],
])(
  'disables Check in at an offline venue with %s',
  async (status, nextOpenAt) => {
    await renderVenue(buildVenueDetail({online: false, nextOpenAt}));

    await screen.findByText(status);

    expect(screen.getByRole('button', {name: 'Check in'})).toBeDisabled();
  },
);

describe('with five upcoming slots', () => {
  const venue = buildVenueDetail({
    online: false,
    upcomingSlots: [1, 2, 3, 4, 5].map(buildSlot),
  });

  test('shows the next three', async () => {
    await renderVenue(venue);

    expect(await screen.findAllByText(/^Playlist \d$/)).toHaveLength(3);
  });

  test('shows the full week on request', async () => {
    await renderVenue(venue);

    fireEvent.press(await screen.findByText('Full week'));

    expect(screen.getAllByText(/^Playlist \d$/)).toHaveLength(5);
  });
});

test('says when there is no schedule', async () => {
  await renderVenue(buildVenueDetail({online: false}));

  expect(
    await screen.findByText('Nothing scheduled for the week ahead.'),
  ).toBeOnTheScreen();
});

test('shows a skeleton while an unlisted venue loads', async () => {
  await renderVenue(pendingResponse);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('offers Check in for a listed venue before its details arrive', async () => {
  await renderDiscover([buildVenueAt('Harbour Lounge', 120)], {
    routes: {'GET /venues/:id': pendingResponse},
  });

  await pressButton(/^Harbour Lounge/);

  expect(await screen.findByRole('button', {name: 'Check in'})).toBeEnabled();
});

test('loads the schedule of a listed venue on a retry after a server error', async () => {
  const {api} = await renderDiscover([buildVenueAt('Harbour Lounge', 120)], {
    routes: {'GET /venues/:id': () => errorResponse(500, 'internal_error')},
  });
  await pressButton(/^Harbour Lounge/);
  await screen.findByText('Couldn’t load the schedule');
  api.on(
    'GET /venues/:id',
    buildVenueDetail({id: 'Harbour Lounge', activePlaylistName: 'Late Disco'}),
  );

  await pressButton('Try again');

  expect(await screen.findByText('Late Disco')).toBeOnTheScreen();
});

test('loads the venue on a retry after a server error', async () => {
  const {api} = await renderVenue(() => errorResponse(500, 'internal_error'));
  await screen.findByText('Couldn’t load this venue');
  api.on('GET /venues/:id', buildVenueDetail());

  await pressButton('Try again');

  expect(await screen.findByText('Harbour Lounge')).toBeOnTheScreen();
});

test('says when the venue no longer exists', async () => {
  await renderVenue(() => errorResponse(404, 'venue_not_found'));

  expect(
    await screen.findByText('This venue has left Jukepin'),
  ).toBeOnTheScreen();
});

test('disables Check in while the device is offline', async () => {
  const {services} = await renderVenue(buildVenueDetail());
  await screen.findByText('Harbour Lounge');

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', {name: 'Check in'})).toBeDisabled();
});
