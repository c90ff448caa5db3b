import {act, fireEvent, screen} from '@testing-library/react-native';

import {
  buildMe,
  buildPage,
  buildPurchase,
  buildRequestRecord,
} from '../../../test/builders';
import {errorResponse, pendingResponse} from '../../../test/fakes/FakeApi';
import {pressTab} from '../../../test/interactions';
import {
  getCurrentRoute,
  renderApp,
  restartApp,
  type TestOptions,
} from '../../../test/renderApp';
import type {Purchase, RequestRecord} from '../../api/types';

const serverError = errorResponse(500, 'internal_error');

function renderProfile(options: TestOptions = {}) {
  return renderApp({route: 'Profile', ...options});
}

function renderWithRequest(overrides: Partial<RequestRecord>) {
  return renderProfile({
    routes: {'GET /me/requests': buildPage([buildRequestRecord(overrides)])},
  });
}

function renderWithPurchase(overrides: Partial<Purchase>) {
  return renderProfile({
    routes: {'GET /me/purchases': buildPage([buildPurchase(overrides)])},
  });
}

test('shows the display name and the month of joining', async () => {
  await renderProfile({me: buildMe({displayName: 'Søren'})});

  expect(await screen.findByText('Søren')).toBeOnTheScreen();
  expect(screen.getByText('Joined January 2027')).toBeOnTheScreen();
});

test.each([
  [0, '0 credits'],
  [1, '1 credit'],
])('shows a balance of %d as %p', async (creditBalance, expectedText) => {
  await renderProfile({me: buildMe({creditBalance})});

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('Buy more opens Buy Credits', async () => {
  await renderProfile({me: buildMe({creditBalance: 4})});

  fireEvent.press(await screen.findByRole('button', {name: 'Buy more'}));
  await act(async () => {});

  expect(getCurrentRoute()?.name).toBe('BuyCredits');
});

test('shows a skeleton for each part that is loading', async () => {
  await renderProfile({
    routes: {'GET /me': pendingResponse, 'GET /me/requests': pendingResponse},
  });
  await screen.findByText('No purchases yet');

  expect(screen.getAllByRole('progressbar')).toHaveLength(2);
});

test('explains empty histories', async () => {
  await renderProfile();

  expect(await screen.findByText('No requests yet')).toBeOnTheScreen();
  expect(await screen.findByText('No purchases yet')).toBeOnTheScreen();
});

test.each([
  ['pending', 'Pending'],
  ['playing', 'Playing'],
  ['played', 'Played'],
  ['rejected', 'Rejected'],
] as const)('labels a %s request', async (status, expectedLabel) => {
  await renderWithRequest({status});

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['venue offline', true, 'Venue offline · refunded'],
  ['Too loud for brunch', false, 'Too loud for brunch'],
  [null, false, 'Not played'],
])(
  'shows reason %p with refunded=%p as %p',
  async (rejectReason, refunded, expectedText) => {
    await renderWithRequest({status: 'rejected', rejectReason, refunded});

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('shows the price of a purchase', async () => {
  await renderWithPurchase({amountMinor: 299, currency: 'GBP'});

  expect(await screen.findByText('£2.99')).toBeOnTheScreen();
});

test('shows a purchase whose price the store did not report', async () => {
  await renderWithPurchase({amountMinor: null, currency: null});

  expect(await screen.findByText('5 credits')).toBeOnTheScreen();
});

test('labels a refunded purchase', async () => {
  await renderWithPurchase({status: 'refunded'});

  expect(await screen.findByText('Refunded')).toBeOnTheScreen();
});

test('retries a profile that failed to load', async () => {
  const {api} = await renderProfile({routes: {'GET /me': serverError}});
  await screen.findByText('Couldn’t load your profile');
  api.on('GET /me', buildMe({displayName: 'Mira'}));

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Mira')).toBeOnTheScreen();
});

test('retries a history that failed to load', async () => {
  const {api} = await renderProfile({
    routes: {'GET /me/requests': serverError},
  });
  await screen.findByText('Couldn’t load your requests');
  api.on('GET /me/requests', buildPage([buildRequestRecord()]));

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(await screen.findByText('Saltwater')).toBeOnTheScreen();
});

test('reloads the history when the tab is selected again', async () => {
  const {api} = await renderWithRequest({status: 'pending'});
  await screen.findByText('Pending');
  await pressTab('Live');
  api.on(
    'GET /me/requests',
    buildPage([buildRequestRecord({status: 'played'})]),
  );

  await pressTab('Profile');

  expect(await screen.findByText('Played')).toBeOnTheScreen();
});

test('opens the privacy page of the server', async () => {
  const {services} = await renderProfile();

  fireEvent.press(screen.getByRole('link', {name: 'Privacy policy'}));

  expect(services.authBrowser.openedUrls).toEqual([
    'https://api.jukepin.test/privacy',
  ]);
});

test('shows the version and credits GeoNames', async () => {
  await renderProfile();

  expect(screen.getByText(/^Jukepin \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  expect(screen.getByText(/GeoNames.*CC BY 4\.0/)).toBeOnTheScreen();
});

describe('after a cold start with the device offline', () => {
  async function restartOffline() {
    await renderProfile({me: buildMe({creditBalance: 4})});
    await screen.findByText('4 credits');
    return restartApp({route: 'Profile', isOffline: true});
  }

  test('shows the cached balance under a banner', async () => {
    await restartOffline();

    expect(screen.getByText('4 credits')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test.each(['Buy more', 'Delete account'])('disables %s', async name => {
    await restartOffline();

    expect(screen.getByRole('button', {name})).toBeDisabled();
  });

  test('loads the current balance when connectivity returns', async () => {
    const {api, services} = await restartOffline();
    api.on('GET /me', buildMe({creditBalance: 9}));

    act(() => services.connectivity.setOnline(true));

    expect(await screen.findByText('9 credits')).toBeOnTheScreen();
  });
});
