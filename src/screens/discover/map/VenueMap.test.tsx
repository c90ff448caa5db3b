import {act, fireEvent, screen} from '@testing-library/react-native';
import {Path} from 'react-native-svg';

import {setAppState} from '../../../../test/appState';
import {
  buildVenueAt,
  createLocation,
  getCoordinatesNorth,
  renderDiscover,
  searchAreaForBath,
  typeInto,
} from '../../../../test/discoverFixtures';
import type {FakeRequest} from '../../../../test/fakes/FakeApi';
import {pressButton, pressTab} from '../../../../test/interactions';
import {getCurrentRoute, type TestOptions} from '../../../../test/renderApp';
import type {Venue} from '../../../api/types';

const HOME = {lat: 51.451, lng: -2.595};
const LOUNGE = buildVenueAt('Harbour Lounge', 120);
const LANTERN = buildVenueAt('The Old Lantern', 600, {online: false});

async function renderMap(venues: Venue[], options?: TestOptions) {
  const context = await renderDiscover(venues, options);
  await screen.findAllByText(/ · \d+$|^No venues/);
  await pressTab('Map');
  return context;
}

function getMap() {
  return screen.getByTestId('fake-map');
}

async function panMap(center: object, zoom = 14) {
  await act(async () => getMap().props.onCameraIdle({center, zoom}));
}

test.each([
  ['Harbour Lounge, online', '#3D7BFF'],
  ['The Old Lantern, offline', '#69717F'],
])('draws the pin "%s" in %s', async (name, expectedColor) => {
  await renderMap([LOUNGE, LANTERN]);

  const pin = screen.getByRole('button', {name});

  expect(pin.findByType(Path).props.fill).toBe(expectedColor);
});

test("draws the 300 m circle around the patron's position", async () => {
  await renderMap([]);

  expect(getMap().props.circle).toMatchObject({center: HOME, radiusM: 300});
});

test('shows the empty state over the map', async () => {
  await renderMap([]);

  expect(screen.getByText('No venues near you yet.')).toBeOnTheScreen();
});

test("shows a pin's name, mode and distance on its card", async () => {
  await renderMap([LOUNGE]);

  await pressButton('Harbour Lounge, online');

  expect(
    screen.getByLabelText('Harbour Lounge, Online, Sunset Soul, Free, 120 m'),
  ).toBeOnTheScreen();
});

test.each([
  ['Harbour Lounge, online', 'View venue', LOUNGE.id],
  ['The Old Lantern, offline', 'View schedule', LANTERN.id],
])('leads from the pin "%s" to Venue', async (pinName, buttonName, venueId) => {
  await renderMap([LOUNGE, LANTERN]);
  await pressButton(pinName);

  await pressButton(buttonName);

  await screen.findByRole('button', {name: 'Check in'});
  expect(getCurrentRoute()?.params).toEqual({venueId});
});

test('centers a pin that its card could cover', async () => {
  const southernVenue = buildVenueAt('South Bar', -500);
  await renderMap([southernVenue]);

  await pressButton('South Bar, online');

  expect(getMap().props.cameraTarget.center.lat).toBe(southernVenue.lat);
});

test('leads to the nearest venue when none is in view', async () => {
  const nearVenue = buildVenueAt('Near Bar', 9_000, {online: false});
  await renderMap([buildVenueAt('Far Bar', 20_000), nearVenue]);

  await pressButton('Show the nearest venue');

  expect(getMap().props.cameraTarget.center.lat).toBe(nearVenue.lat);
});

test('closes the card on a tap on the map', async () => {
  await renderMap([LOUNGE]);
  await pressButton('Harbour Lounge, online');

  act(() => getMap().props.onPress());

  expect(screen.queryByText('View venue')).toBeNull();
});

test('zooms a tapped cluster until it splits', async () => {
  await renderMap([LOUNGE, buildVenueAt('Next Door', 150, {online: false})]);

  await pressButton('2 venues, 1 online');

  expect(getMap().props.cameraTarget.zoom).toBe(17);
  expect(screen.getByLabelText('Next Door, offline')).toBeOnTheScreen();
});

test.each(['Harbour Lounge', 'Upstairs'])(
  'reaches %s among venues at one coordinate',
  async name => {
    await renderMap([LOUNGE, buildVenueAt('Upstairs', 120)]);
    await pressButton('2 venues, 2 online');

    await pressButton(new RegExp(`^${name}, Online`));

    await screen.findByRole('button', {name: 'Check in'});
    expect(getCurrentRoute()?.params).toEqual({venueId: name});
  },
);

test('loads the venues of an area that the patron pans to', async () => {
  const {api} = await renderMap([LOUNGE]);
  api.on('GET /venues', {items: [buildVenueAt('Far Bar', 60_000)]});

  await panMap(getCoordinatesNorth(60_000));

  expect(await screen.findByLabelText('Far Bar, online')).toBeOnTheScreen();
});

test('loads nothing for a short pan', async () => {
  const {api} = await renderMap([LOUNGE]);

  await panMap(getCoordinatesNorth(500));

  expect(api.getRequests('GET /venues')).toHaveLength(1);
});

test('widens the radius to its limit when zoomed far out', async () => {
  const {api} = await renderMap([LOUNGE]);

  await panMap(HOME, 2);

  expect(api.getRequests('GET /venues').at(-1)?.query.radiusM).toBe(500_000);
});

test('keeps the camera when a panned area has loaded', async () => {
  await renderMap([LOUNGE]);
  const {cameraTarget} = getMap().props;

  await panMap(getCoordinatesNorth(60_000));

  expect(getMap().props.cameraTarget).toBe(cameraTarget);
});

test('keeps the camera when the patron moves', async () => {
  const {services} = await renderMap([LOUNGE]);
  services.location.position = {...getCoordinatesNorth(200), accuracyM: 10};

  act(() => setAppState('background'));
  await act(async () => setAppState('active'));

  expect(getMap().props.cameraTarget.center).toEqual(HOME);
});

test('recenters with a new camera target', async () => {
  await renderMap([LOUNGE]);
  const {cameraTarget} = getMap().props;
  await panMap(getCoordinatesNorth(500));

  await pressButton('Recenter map');

  expect(getMap().props.cameraTarget).not.toBe(cameraTarget);
  expect(getMap().props.cameraTarget.center).toEqual(HOME);
});

test('moves to a searched place', async () => {
  await renderMap([LOUNGE]);

  await searchAreaForBath();

  await screen.findByText('Back to near me');
  expect(getMap().props.cameraTarget.center).toEqual({lat: 51.381, lng: -2.36});
});

test('starts at a venue when there is no position and no searched place', async () => {
  await renderMap([LANTERN], {
    services: {location: createLocation({failure: 'denied'})},
  });

  expect(getMap().props.cameraTarget.center.lat).toBe(LANTERN.lat);
});

test('shows only the pins that match the search', async () => {
  await renderMap([LOUNGE, LANTERN]);

  typeInto('Search venues', 'lantern');

  expect(screen.queryByLabelText('Harbour Lounge, online')).toBeNull();
});

test('moves to a match beyond the loaded area and opens its card', async () => {
  const farVenue = buildVenueAt('Far Bar', 300_000);
  await renderMap([], {
    routes: {
      'GET /venues': ({query}: FakeRequest) => ({
        items: query.q ? [farVenue] : [LOUNGE],
      }),
    },
  });
  typeInto('Search venues', 'far');

  await pressButton(/^Far Bar, Online/);

  expect(getMap().props.cameraTarget.center.lat).toBe(farVenue.lat);
  expect(screen.getByText('View venue')).toBeOnTheScreen();
});

test('leads to the list when there is no map', async () => {
  await renderMap([LOUNGE], {services: {MapView: null}});

  await pressButton('Show the list');

  expect(screen.getByText('Playing now · 1')).toBeOnTheScreen();
});

test('mounts the map again on a retry after a load error', async () => {
  await renderMap([LOUNGE]);
  fireEvent(getMap(), 'loadError');

  await pressButton('Try again');

  expect(getMap()).toBeOnTheScreen();
});

test('mounts a failed map again when the connection returns', async () => {
  const {services} = await renderMap([LOUNGE]);
  act(() => services.connectivity.setOnline(false));
  fireEvent(getMap(), 'loadError');

  await act(async () => services.connectivity.setOnline(true));

  expect(getMap()).toBeOnTheScreen();
});
