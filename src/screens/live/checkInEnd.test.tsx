import {fireEvent, screen} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {
  buildCheckIn,
  buildMe,
  buildRequestRecord,
} from '../../../test/builders';
import {pendingResponse, timeoutFailure} from '../../../test/fakes/FakeApi';
import {
  advanceTime,
  buildMeAfterCheckIn,
  buildPing,
  buildUpNextItem,
  installServerClock,
  rejectRequest,
  renderLive,
} from '../../../test/live';
import {getCurrentRoute} from '../../../test/renderApp';

const CHECK_OUT_ROUTE = 'DELETE /checkins/current';

installServerClock();

/** The sheet's button comes after the header's, which has the same name. */
async function pressButton(name: string) {
  fireEvent.press(screen.getAllByRole('button', {name}).at(-1)!);
  await advanceTime(1000);
}

describe('check-out', () => {
  test('says that a pending request stays queued', async () => {
    await renderLive({
      snapshot: {queue: [buildUpNextItem('A')], ownRequestIds: ['A']},
    });

    await pressButton('Check out');

    expect(
      screen.getByText('Your track stays in the queue and will still play.'),
    ).toBeOnTheScreen();
  });

  test('sends nothing when cancelled', async () => {
    const {api} = await renderLive();

    await pressButton('Check out');
    await pressButton('Stay checked in');

    expect(api.getRequests(CHECK_OUT_ROUTE)).toEqual([]);
  });

  test('leaves the venue without waiting for /me', async () => {
    const {api, socketServer} = await renderLive({
      routes: {[CHECK_OUT_ROUTE]: null},
    });
    api.on('GET /me', pendingResponse);

    await pressButton('Check out');
    await pressButton('Check out');

    expect(screen.getByText('You’re not checked in')).toBeOnTheScreen();
    expect(socketServer.openCount).toBe(0);
  });

  test('shows a failure in the sheet', async () => {
    await renderLive({routes: {[CHECK_OUT_ROUTE]: timeoutFailure}});

    await pressButton('Check out');
    await pressButton('Check out');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That took too long. Try again.',
    );
  });
});

describe('a venue going offline', () => {
  test('shows the cancelled requests and their refund, with no banner', async () => {
    const requests = ['A', 'B'].map(id =>
      buildRequestRecord({id, creditsSpent: 1}),
    );
    const {closeSocket, server} = await renderLive({requests});
    server.me = buildMeAfterCheckIn('venue_offline');
    server.requests = requests.map(request =>
      rejectRequest(request, 'venue offline'),
    );

    await closeSocket(4403);

    expect(
      screen.getByRole('heading', {name: 'Harbour Lounge went offline'}),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 credits refunded')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('mentions no refund for a free request', async () => {
    const request = buildRequestRecord();
    const {closeSocket, server} = await renderLive({requests: [request]});
    server.me = buildMeAfterCheckIn('venue_offline');
    server.requests = [rejectRequest(request, 'venue offline')];

    await closeSocket(4403);

    expect(screen.getByText('Your request didn’t play.')).toBeOnTheScreen();
    expect(screen.queryByText(/refunded/)).toBeNull();
  });

  test('is shown as soon as a ping reports missed heartbeats', async () => {
    const {emit, server} = await renderLive();
    server.snapshot = {...server.snapshot, online: false};

    await emit(buildPing(1, false));

    expect(
      screen.getByRole('heading', {name: 'Harbour Lounge went offline'}),
    ).toBeOnTheScreen();
  });

  test('leads to Discover', async () => {
    const {closeSocket, server} = await renderLive();
    server.me = buildMeAfterCheckIn('venue_offline');
    await closeSocket(4403);

    await pressButton('Find another venue');

    expect(getCurrentRoute()?.name).toBe('Discover');
  });
});

test('offers to check in again after an expiry', async () => {
  const {closeSocket, server} = await renderLive();
  server.me = buildMeAfterCheckIn('expired');
  await closeSocket(4403);

  await pressButton('Check in again');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Venue',
    params: {venueId: 'venue-1'},
  });
});

test('forgets an expiry after the next check-in', async () => {
  const {server} = await renderLive();

  for (const me of [
    buildMeAfterCheckIn('expired'),
    buildMe({checkIn: buildCheckIn({id: 'check-in-2'})}),
    buildMeAfterCheckIn('checked_out'),
  ]) {
    setAppState('background');
    server.me = me;
    setAppState('active');
    await advanceTime();
  }

  expect(screen.getByText('You’re not checked in')).toBeOnTheScreen();
});
