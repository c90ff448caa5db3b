import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {
  buildVenueAt,
  createLocation,
  getListedNames,
  renderDiscover,
  searchAreaForBath,
} from '../../../test/discoverFixtures';
import {pendingResponse} from '../../../test/fakes/FakeApi';
import type {FakeLocation} from '../../../test/fakes/FakeLocation';
import {pressButton, pressTab} from '../../../test/interactions';
import {restartApp} from '../../../test/renderApp';

const VENUES = [
  buildVenueAt('Zebra Bar', 100),
  buildVenueAt('Écluse', 900),
  buildVenueAt('attic', 500, {online: false}),
];

async function renderWithLocation(fields: Partial<FakeLocation>) {
  const location = createLocation(fields);
  await renderDiscover(VENUES, {services: {location}});
  return location;
}

async function returnFromSettings() {
  act(() => setAppState('background'));
  await act(async () => setAppState('active'));
}

describe('before permission was requested', () => {
  test('gives the reason without reading the position', async () => {
    const location = await renderWithLocation({isPermissionRequested: false});

    expect(
      await screen.findByText(/Your location finds nearby venues/),
    ).toBeOnTheScreen();
    expect(location.reads).toEqual([]);
  });

  test('shows distances once the patron allows it', async () => {
    await renderWithLocation({isPermissionRequested: false});

    await pressButton('Allow location');

    expect(await screen.findByText('100 m')).toBeOnTheScreen();
  });

  test('lists venues by name on "Not now"', async () => {
    await renderWithLocation({isPermissionRequested: false});

    await pressButton('Not now');

    expect(await screen.findByText('Venues A–Z · 3')).toBeOnTheScreen();
  });
});

test('says that it is locating until the first position', async () => {
  await renderWithLocation({getPosition: pendingResponse});

  expect(screen.getByText('Finding you…')).toBeOnTheScreen();
});

test('sorts by name when permission is denied', async () => {
  await renderWithLocation({failure: 'denied'});

  await waitFor(() =>
    expect(getListedNames()).toEqual(['attic', 'Écluse', 'Zebra Bar']),
  );
});

test.each([
  ['denied', 'Location is off', 'permission'],
  ['servicesOff', 'Location services are off', 'locationServices'],
] as const)(
  'leads from the %s banner to Settings',
  async (failure, title, page) => {
    const location = await renderWithLocation({failure});
    await screen.findByText('Zebra Bar');
    screen.getByText(title);

    fireEvent.press(screen.getByText('Open Settings'));

    expect(location.openedSettingsPages).toEqual([page]);
  },
);

test('centers the map on the last searched place when permission is denied', async () => {
  await renderDiscover([]);
  await searchAreaForBath();
  await restartApp({services: {location: createLocation({failure: 'denied'})}});
  await screen.findByText('No venues in Bath yet.');

  await pressTab('Map');

  expect(screen.getByTestId('fake-map').props.cameraTarget.center).toEqual({
    lat: 51.381,
    lng: -2.36,
  });
});

test('uses a permission granted in Settings on return', async () => {
  const location = await renderWithLocation({failure: 'denied'});
  await screen.findByText('Location is off');
  location.failure = null;

  await returnFromSettings();

  expect(await screen.findByText('100 m')).toBeOnTheScreen();
});

test('drops distances when permission is revoked', async () => {
  const location = await renderWithLocation({});
  await screen.findByText('100 m');
  location.failure = 'denied';

  await returnFromSettings();

  expect(screen.queryByText('100 m')).toBeNull();
});

test('keeps the last position when one read times out', async () => {
  const location = await renderWithLocation({});
  await screen.findByText('100 m');
  location.failure = 'timeout';

  await returnFromSettings();

  expect(screen.getByText('100 m')).toBeOnTheScreen();
});

test('locates again on a retry after a timeout', async () => {
  const location = await renderWithLocation({failure: 'timeout'});
  await screen.findByText('Zebra Bar');
  location.failure = null;

  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('100 m')).toBeOnTheScreen();
});

test('works with an approximate position', async () => {
  await renderWithLocation({
    position: {lat: 51.451, lng: -2.595, accuracyM: 2000},
  });

  expect(await screen.findByText('Playing now · 2')).toBeOnTheScreen();
});

test("never writes the patron's position to storage", async () => {
  await renderWithLocation({
    position: {lat: 51.472, lng: -2.613, accuracyM: 10},
  });
  await screen.findByText('Zebra Bar');

  const entries = await act(async () =>
    AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );

  expect(JSON.stringify(entries)).toContain('Zebra Bar');
  expect(JSON.stringify(entries)).not.toMatch(/51\.472|2\.613/);
});
