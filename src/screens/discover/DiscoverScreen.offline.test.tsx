import {act, screen, waitFor} from '@testing-library/react-native';

import {
  buildVenueAt,
  getListedNames,
  renderDiscover,
  searchAreaForBath,
  typeInto,
} from '../../../test/discoverFixtures';
import {pressButton} from '../../../test/interactions';
import {restartApp} from '../../../test/renderApp';

const LOUNGE = buildVenueAt('Harbour Lounge', 120);
const CAFE = buildVenueAt('Café Brønd', 240);
const STALE_MESSAGE = /^List from .+\. Check-in is paused\.$/;

async function restartOffline() {
  await renderDiscover([LOUNGE, CAFE]);
  await screen.findByText('Harbour Lounge');
  return restartApp({isOffline: true});
}

test('marks the list stale when the connection drops', async () => {
  const {services} = await renderDiscover([LOUNGE]);
  await screen.findByText('Harbour Lounge');

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText(STALE_MESSAGE)).toBeOnTheScreen();
});

test('shows the cached list, marked stale, on an offline cold start', async () => {
  await restartOffline();

  expect(await screen.findByText(STALE_MESSAGE)).toBeOnTheScreen();
  expect(getListedNames()).toEqual(['Harbour Lounge', 'Café Brønd']);
});

test('keeps the cached list after a visit to an area without venues', async () => {
  const {api} = await renderDiscover([LOUNGE]);
  await screen.findByText('Harbour Lounge');
  api.on('GET /venues', {items: []});
  await searchAreaForBath();
  await screen.findByText('No venues in Bath yet.');

  await restartApp({isOffline: true});

  expect(await screen.findByText('Harbour Lounge')).toBeOnTheScreen();
});

test('searches the cached list', async () => {
  await restartOffline();

  typeInto('Search venues', 'cafe brond');

  expect(getListedNames()).toEqual(['Café Brønd']);
});

test('opens a cached venue with Check in disabled', async () => {
  await restartOffline();

  await pressButton(/^Harbour Lounge/);

  expect(await screen.findByRole('button', {name: 'Check in'})).toBeDisabled();
});

test('says that the area search needs a connection', async () => {
  await restartOffline();

  typeInto('Search area', 'bath');

  expect(
    screen.getByText('Searching another area needs a connection.'),
  ).toBeOnTheScreen();
});

test('explains an offline start with no cached list', async () => {
  await renderDiscover([LOUNGE], {isOffline: true});

  expect(
    await screen.findByText('Venues will appear when you reconnect.'),
  ).toBeOnTheScreen();
});

test('recovers by itself when the connection returns', async () => {
  const {api, services} = await restartOffline();
  api.on('GET /venues', {items: [CAFE]});

  act(() => services.connectivity.setOnline(true));

  await waitFor(() => expect(getListedNames()).toEqual(['Café Brønd']));
  expect(screen.queryByText(STALE_MESSAGE)).toBeNull();
});
