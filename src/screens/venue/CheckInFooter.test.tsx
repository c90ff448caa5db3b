import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {setAppState} from '../../../test/appState';
import {buildCheckIn, buildMe, buildVenueDetail} from '../../../test/builders';
import {
  createLocation,
  getCoordinatesNorth,
} from '../../../test/discoverFixtures';
import {
  errorResponse,
  pendingResponse,
  timeoutFailure,
} from '../../../test/fakes/FakeApi';
import {
  DEFAULT_POSITION,
  type FakeLocation,
} from '../../../test/fakes/FakeLocation';
import {pressButton} from '../../../test/interactions';
import {advanceTime} from '../../../test/live';
import {getCurrentRoute, renderApp} from '../../../test/renderApp';
import type {Me} from '../../api/types';
import type {PositionResult} from '../../services/location';

const CHECKED_IN_ME = buildMe({checkIn: buildCheckIn()});

async function renderVenueAt(
  distanceM: number,
  options: {location?: Partial<FakeLocation>; me?: Me} = {},
) {
  const location = createLocation(options.location ?? {});
  const {api} = await renderApp({
    route: 'Venue',
    params: {venueId: 'venue-1'},
    me: options.me,
    routes: {
      'GET /venues/:id': buildVenueDetail(getCoordinatesNorth(distanceM)),
    },
    services: {location},
  });
  api.on('POST /checkins', () => {
    api.on('GET /me', CHECKED_IN_ME);
    return buildCheckIn();
  });
  await screen.findByText('Free to queue');
  return {api, location};
}

function waitForLiveTab() {
  return waitFor(() => expect(getCurrentRoute()?.name).toBe('Live'));
}

test.each([
  [120, '120 m away, close enough to check in'],
  [800, '800 m away. Check in within 300 m'],
])('gives the distance at %i m', async (distanceM, expectedHint) => {
  await renderVenueAt(distanceM);

  expect(await screen.findByText(expectedHint)).toBeOnTheScreen();
});

test('opens Live after a check-in', async () => {
  await renderVenueAt(120);

  await pressButton('Check in');

  await waitForLiveTab();
});

test('shows the venue on Live although /me fails after the check-in', async () => {
  const {api} = await renderVenueAt(120);
  api.on('POST /checkins', buildCheckIn());
  api.on('GET /me', timeoutFailure());

  await pressButton('Check in');

  expect(
    await screen.findByRole('button', {name: 'Check out'}),
  ).toBeOnTheScreen();
});

test('sends a fresh high-accuracy position', async () => {
  const {api, location} = await renderVenueAt(120);
  location.position = {lat: 51.4511, lng: -2.5952, accuracyM: 5};

  await pressButton('Check in');

  await waitForLiveTab();
  expect(location.reads).toContainEqual({
    highAccuracy: true,
    maximumAgeMs: 0,
    timeoutMs: 6000,
  });
  expect(api.getRequests('POST /checkins').map(({body}) => body)).toEqual([
    {venueId: 'venue-1', lat: 51.4511, lng: -2.5952},
  ]);
});

test('checks in 60 m away when high accuracy times out', async () => {
  await renderVenueAt(60, {location: {highAccuracyFailure: 'timeout'}});

  await pressButton('Check in');

  await waitForLiveTab();
});

test('requests permission if it was never requested', async () => {
  const {location} = await renderVenueAt(60, {
    location: {isPermissionRequested: false},
  });

  await pressButton('Check in');

  await waitForLiveTab();
  expect(location.isPermissionRequested).toBe(true);
});

test('refuses at 800 m without sending the position', async () => {
  const {api} = await renderVenueAt(800);

  await pressButton('Check in');

  expect(await screen.findByText('You’re 800 m away')).toBeOnTheScreen();
  expect(api.getRequests('POST /checkins')).toEqual([]);
});

test('announces a refusal to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderVenueAt(800);

  await pressButton('Check in');

  await screen.findByRole('alert');
  expect(announce).toHaveBeenCalledWith(
    'You’re 800 m away. Get within 300 m of Harbour Lounge to check in.',
  );
});

test('drops the distance refusal once the patron has walked closer', async () => {
  const {location} = await renderVenueAt(800);
  await pressButton('Check in');
  await screen.findByText('You’re 800 m away');
  location.position = {...getCoordinatesNorth(700), accuracyM: 10};

  await advanceTime(5000);

  expect(
    screen.getByText('100 m away, close enough to check in'),
  ).toBeOnTheScreen();
});

test('asks for precise location at 1,400 m with an accuracy of 2,000 m', async () => {
  await renderVenueAt(1400, {
    location: {
      position: {...DEFAULT_POSITION, accuracyM: 2000},
      highAccuracyFailure: 'servicesOff',
    },
  });

  await pressButton('Check in');

  expect(await screen.findByText('Precise location needed')).toBeOnTheScreen();
});

test.each([
  ['denied', 'Location is off for Jukepin', 'permission'],
  ['servicesOff', 'Location services are off', 'locationServices'],
] as const)(
  'leads from a %s failure to Settings',
  async (failure, title, page) => {
    const {location} = await renderVenueAt(60, {location: {failure}});
    await pressButton('Check in');
    await screen.findByText(title);

    fireEvent.press(screen.getByText('Open Settings'));

    expect(location.openedSettingsPages).toEqual([page]);
  },
);

test('explains a timeout of both position reads', async () => {
  await renderVenueAt(60, {location: {failure: 'timeout'}});

  await pressButton('Check in');

  expect(await screen.findByText('Can’t find where you are')).toBeOnTheScreen();
});

test('drops the permission message on return from Settings', async () => {
  const {location} = await renderVenueAt(60, {location: {failure: 'denied'}});
  await pressButton('Check in');
  await screen.findByText('Location is off for Jukepin');
  location.failure = null;

  act(() => setAppState('background'));
  act(() => setAppState('active'));

  expect(await screen.findByText(/close enough to check in/)).toBeOnTheScreen();
});

test('disables the button while the request is on its way', async () => {
  const {api} = await renderVenueAt(60);
  api.on('POST /checkins', pendingResponse);

  await pressButton('Check in');

  expect(
    await screen.findByRole('button', {name: 'Checking you in…'}),
  ).toBeDisabled();
});

test('sends nothing if the patron goes back while locating', async () => {
  const {api, location} = await renderVenueAt(60);
  let sendPosition!: (result: PositionResult) => void;
  const lateResult = new Promise<PositionResult>(
    resolve => (sendPosition = resolve),
  );
  location.getPosition = () => lateResult;
  await pressButton('Check in');
  await pressButton('Back');

  await act(async () => sendPosition({position: DEFAULT_POSITION}));

  expect(api.getRequests('POST /checkins')).toEqual([]);
});

test("shows the server's distance when the server refuses", async () => {
  const {api} = await renderVenueAt(60);
  api.on('POST /checkins', () =>
    errorResponse(409, 'distance_exceeded', 'too far', {distanceM: 450}),
  );

  await pressButton('Check in');

  expect(await screen.findByText('You’re 450 m away')).toBeOnTheScreen();
});

test('shows the offline state when the venue has just gone offline', async () => {
  const {api} = await renderVenueAt(60);
  api.on('GET /venues/:id', buildVenueDetail({online: false}));
  api.on('POST /checkins', () => errorResponse(409, 'venue_offline'));

  await pressButton('Check in');

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('checks in on a second try after a timeout', async () => {
  const {api} = await renderVenueAt(60);
  api.on('POST /checkins', timeoutFailure);
  await pressButton('Check in');
  await screen.findByText('That took too long. Try again.');
  api.on('POST /checkins', buildCheckIn());

  await pressButton('Check in');

  await waitForLiveTab();
});

test('finds a check-in whose reply was lost', async () => {
  const {api} = await renderVenueAt(60);
  api.on('GET /me', CHECKED_IN_ME);
  api.on('POST /checkins', timeoutFailure);

  await pressButton('Check in');

  expect(await screen.findByText('You’re checked in here')).toBeOnTheScreen();
});

test('leads to Live when checked in here', async () => {
  await renderVenueAt(60, {me: CHECKED_IN_ME});

  await pressButton('See what’s playing');

  await waitForLiveTab();
});

test('says that a check-in elsewhere will end', async () => {
  const checkIn = buildCheckIn({
    venueId: 'venue-2',
    venueName: 'The Copper Fox',
  });

  await renderVenueAt(60, {me: buildMe({checkIn})});

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /checked in at The Copper Fox.*ends that check-in/,
  );
});
