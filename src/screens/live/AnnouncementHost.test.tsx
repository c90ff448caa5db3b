import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import {setAppState} from '../../../test/appState';
import {buildRequestRecord} from '../../../test/builders';
import {
  advanceTime,
  buildMeAfterCheckIn,
  buildQueueEvent,
  buildUpNextItem,
  installServerClock,
  listUpNextRows,
  rejectRequest,
  renderLive,
} from '../../../test/live';
import {getCurrentRoute, restartApp} from '../../../test/renderApp';
import type {RequestRecord} from '../../api/types';
import {requestAccepted} from '../../features/live/liveActions';

const [first, second] = ['Tidal', 'Saltwater'].map(title =>
  buildRequestRecord({
    id: title,
    track: buildUpNextItem(title).track,
    creditsSpent: 1,
  }),
) as [RequestRecord, RequestRecord];

installServerClock();

async function renderProfile(requests: RequestRecord[]) {
  const context = await renderLive({route: 'Profile', requests});

  async function updateRequest(item: RequestRecord) {
    context.server.requests = [item];
    await context.emit({type: 'requestUpdated', item});
  }

  async function changeWhileLocked(changes: Partial<typeof context.server>) {
    setAppState('background');
    Object.assign(context.server, changes);
    setAppState('active');
    await advanceTime();
  }

  return {...context, changeWhileLocked, updateRequest};
}

function expectBanner(...lines: string[]) {
  // The credit icon is a glyph between two lines.
  expect(screen.getByRole('alert')).toHaveTextContent(
    new RegExp(`^${lines.join('.{0,2}')}$`),
  );
}

test('announces that an own track is playing, on any screen', async () => {
  const {updateRequest} = await renderProfile([first]);

  await updateRequest({...first, status: 'playing'});

  expectBanner('Your track is playing', 'Tidal at Harbour Lounge');
});

test('speaks the announcement', async () => {
  const {updateRequest} = await renderProfile([first]);

  await updateRequest({...first, status: 'playing'});

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your track is playing\nTidal at Harbour Lounge',
  );
});

test('announces a request that starts before history ever listed it as pending', async () => {
  const {server, store} = await renderProfile([]);
  server.requests = [{...first, status: 'playing'}];

  act(() => store.dispatch(requestAccepted(first)));
  await advanceTime();

  expectBanner('Your track is playing', 'Tidal at Harbour Lounge');
});

test('announces nothing from the history found at sign-in', async () => {
  await renderProfile([
    rejectRequest(first, 'Too loud'),
    {...second, status: 'played'},
  ]);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('withdraws "playing" and announces nothing more when the track ends', async () => {
  const {updateRequest} = await renderProfile([first]);
  await updateRequest({...first, status: 'playing'});

  await updateRequest({...first, status: 'played'});

  expect(screen.queryByRole('alert')).toBeNull();
});

test('updates Up Next, the balance and the banner when the first of two requests is rejected', async () => {
  const {emit, server} = await renderLive({
    me: {creditBalance: 3},
    requests: [first, second],
    snapshot: {
      mode: 'paid',
      queue: [buildUpNextItem('Tidal'), buildUpNextItem('Saltwater')],
      ownRequestIds: ['Tidal', 'Saltwater'],
    },
  });
  const item = rejectRequest(first, 'Too slow for tonight');
  server.requests = [item, second];
  server.me = {...server.me, creditBalance: 4};

  await emit(
    buildQueueEvent(2, {removed: ['Tidal']}),
    {type: 'requestUpdated', item},
    {type: 'balance', creditBalance: 4},
  );

  expect(listUpNextRows()).toHaveLength(1);
  expect(listUpNextRows()[0]).toHaveTextContent(/^1Saltwater/);
  expect(
    screen.getByRole('button', {name: 'Balance: 4 credits'}),
  ).toBeOnTheScreen();
  expectBanner(
    'Tidal won’t play',
    'Reason: Too slow for tonight',
    '1 credit refunded',
  );
});

test('announces a skip of the playing request', async () => {
  const {updateRequest} = await renderProfile([{...first, status: 'playing'}]);

  await updateRequest(rejectRequest(first, 'Skipped by staff'));

  expectBanner(
    'Tidal won’t play',
    'Reason: Skipped by staff',
    '1 credit refunded',
  );
});

test('shortens a long title so that the outcome stays visible', async () => {
  const request = {...first, track: {...first.track, title: '🎷'.repeat(140)}};
  const {updateRequest} = await renderProfile([request]);

  await updateRequest(rejectRequest(request, 'Too long'));

  expect(screen.getByText(`${'🎷'.repeat(27)}… won’t play`)).toBeOnTheScreen();
});

test('is dismissed by its button', async () => {
  const {updateRequest} = await renderProfile([first]);
  await updateRequest({...first, status: 'playing'});

  fireEvent.press(screen.getByRole('button', {name: 'Dismiss'}));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('is dismissed by a swipe', async () => {
  const {updateRequest} = await renderProfile([first]);
  await updateRequest({...first, status: 'playing'});

  act(() =>
    fireGestureHandler(getByGestureTestId('announcement-swipe'), [
      {state: State.BEGAN},
      {state: State.ACTIVE},
      {state: State.END},
    ]),
  );

  expect(screen.queryByRole('alert')).toBeNull();
});

test('does not time out in the background', async () => {
  const {updateRequest} = await renderProfile([first]);
  await updateRequest({...first, status: 'playing'});

  setAppState('background');
  await advanceTime(20_000);
  setAppState('active');
  await advanceTime();

  expectBanner('Your track is playing', 'Tidal at Harbour Lounge');
});

test('polls for the outcome of a request after check-out', async () => {
  const {server} = await renderLive({me: {checkIn: null}, requests: [first]});
  server.requests = [{...first, status: 'playing'}];

  await advanceTime(30_000);
  await screen.findByRole('alert');

  expectBanner('Your track is playing', 'Tidal at Harbour Lounge');
});

describe('after the phone was locked', () => {
  test('announces the played tracks together', async () => {
    const {changeWhileLocked} = await renderProfile([first, second]);

    await changeWhileLocked({
      requests: [first, second].map(request => ({
        ...request,
        status: 'played',
      })),
    });

    expectBanner(
      '2 of your tracks played',
      'Tidal, Saltwater at Harbour Lounge',
    );
  });

  test('announces a rejection first and a played track after it', async () => {
    const {changeWhileLocked} = await renderProfile([first, second]);

    await changeWhileLocked({
      requests: [
        {...first, status: 'played'},
        rejectRequest(second, 'Too loud'),
      ],
    });
    expectBanner(
      'Saltwater won’t play',
      'Reason: Too loud',
      '1 credit refunded',
    );
    await advanceTime(10_000);

    expectBanner('Your track played', 'Tidal at Harbour Lounge');
  });

  test('announces an offline venue once, with the refund', async () => {
    const {changeWhileLocked} = await renderProfile([first, second]);

    await changeWhileLocked({
      me: buildMeAfterCheckIn('venue_offline'),
      requests: [first, second].map(request =>
        rejectRequest(request, 'venue offline'),
      ),
    });
    expectBanner(
      'Harbour Lounge went offline',
      '2 of your requests didn’t play.',
      '2 credits refunded',
    );
    await advanceTime(10_000);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('offers to check in again after an expiry', async () => {
    const {changeWhileLocked} = await renderProfile([]);
    await changeWhileLocked({me: buildMeAfterCheckIn('expired')});

    fireEvent.press(screen.getByRole('button', {name: 'Check in again'}));
    await advanceTime();

    expect(getCurrentRoute()).toMatchObject({
      name: 'Venue',
      params: {venueId: 'venue-1'},
    });
  });
});

test('announces a rejection that happened while the app was not running', async () => {
  const {routes, server} = await renderProfile([first]);
  server.requests = [rejectRequest(first, 'Too loud')];

  await restartApp({route: 'Profile', routes});
  await advanceTime();

  expectBanner('Tidal won’t play', 'Reason: Too loud', '1 credit refunded');
});
