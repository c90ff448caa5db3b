import {act, screen, waitFor} from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import {AccessibilityInfo} from 'react-native';

import {buildQueueItem} from '../../../test/builders';
import {errorResponse, pendingResponse} from '../../../test/fakes/FakeApi';
import {pressButton} from '../../../test/interactions';
import {buildUpNextItem, SERVER_TIME} from '../../../test/live';
import {getCurrentRoute} from '../../../test/renderApp';
import {
  neonOrchard,
  renderQueueSheet,
  saltwater,
} from '../../../test/renderBrowse';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));

const PAID_VENUE = {live: {mode: 'paid'}, creditBalance: 5} as const;

/** A new request waits for 240 s of this track and 240 s of the next. */
const BUSY_QUEUE = {
  nowPlaying: {queueItemId: 'a', track: neonOrchard, startedAt: SERVER_TIME},
  queue: [buildUpNextItem('b', neonOrchard)],
};

async function confirmWithRefusal(code: string) {
  const context = await renderQueueSheet({
    ...PAID_VENUE,
    routes: {'POST /queue': () => errorResponse(409, code)},
  });
  await pressButton('Confirm');
  return context;
}

beforeEach(() => jest.clearAllMocks());

describe('before confirming', () => {
  test('estimates the wait and the position', async () => {
    await renderQueueSheet({live: BUSY_QUEUE});

    expect(screen.getByText('about 8 min · 2nd in line')).toBeOnTheScreen();
  });

  test('shows the balance after a paid request', async () => {
    await renderQueueSheet(PAID_VENUE);

    expect(screen.getByText('4 credits')).toBeOnTheScreen();
  });

  test('shows no balance at a free venue', async () => {
    await renderQueueSheet({creditBalance: 5});

    expect(screen.queryByText('Balance after')).toBeNull();
  });

  test('warns that the track may not play before closing, and allows it', async () => {
    await renderQueueSheet({
      live: {...BUSY_QUEUE, closesAt: '2027-01-08T21:05:00Z'},
    });

    expect(screen.getByText('The music stops at 9:05 pm.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Confirm'})).toBeEnabled();
  });

  test('says that the track is already in Up Next, and allows it', async () => {
    await renderQueueSheet({live: {queue: [buildUpNextItem('b', saltwater)]}});

    expect(screen.getByText('Already in Up Next')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Confirm'})).toBeEnabled();
  });

  test('disables Confirm while the device is offline', async () => {
    const {services} = await renderQueueSheet();

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByRole('button', {name: 'Confirm'})).toBeDisabled();
  });

  test('sends nothing on Cancel', async () => {
    const {api} = await renderQueueSheet();

    await pressButton('Cancel');
    await waitFor(() => expect(screen.queryByText('Confirm')).toBeNull());

    expect(api.getRequests('POST /queue')).toEqual([]);
  });
});

describe('sending', () => {
  test.each([
    ['free', 0],
    ['paid', 1],
  ] as const)(
    'at a %s venue expects %i credits',
    async (mode, expectedCredits) => {
      const {api} = await renderQueueSheet({live: {mode}, creditBalance: 5});

      await pressButton('Confirm');
      await screen.findByText('You’re in the queue');

      expect(api.getRequests('POST /queue').map(({body}) => body)).toEqual([
        {venueId: 'venue-1', trackId: 'track-1', expectedCredits},
      ]);
    },
  );

  test('ignores a second tap', async () => {
    const {api} = await renderQueueSheet({
      routes: {'POST /queue': pendingResponse},
    });

    await pressButton('Confirm');
    await pressButton('Sending…');

    await waitFor(() => expect(api.getRequests('POST /queue')).toHaveLength(1));
  });

  test('does not call the request a duplicate of itself', async () => {
    const {changeVenue} = await renderQueueSheet({
      routes: {'POST /queue': pendingResponse},
    });
    await pressButton('Confirm');

    await changeVenue({queue: [buildUpNextItem('request-1', saltwater)]});
    await screen.findByText(/^In Up Next/, {includeHiddenElements: true});

    expect(screen.queryByText('Already in Up Next')).toBeNull();
  });
});

describe('an accepted request', () => {
  test('shows when it plays', async () => {
    await renderQueueSheet({live: BUSY_QUEUE});

    await pressButton('Confirm');

    expect(
      await screen.findByText('Plays in about 8 min, 2nd in line.'),
    ).toBeOnTheScreen();
  });

  test('gives a success haptic', async () => {
    await renderQueueSheet();

    await pressButton('Confirm');
    await screen.findByText('You’re in the queue');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
  });

  test('is announced to screen readers', async () => {
    await renderQueueSheet();

    await pressButton('Confirm');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        expect.stringMatching(/^You’re in the queue\./),
      ),
    );
  });

  test('leads to Up Next', async () => {
    await renderQueueSheet();
    await pressButton('Confirm');

    await pressButton('See Up Next');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('Live'));
  });

  test('says so when it is already playing', async () => {
    await renderQueueSheet({
      routes: {'POST /queue': buildQueueItem({status: 'playing'})},
    });

    await pressButton('Confirm');

    expect(
      await screen.findByText('It’s on the speakers right now.'),
    ).toBeOnTheScreen();
  });
});

describe('a refused request', () => {
  test.each([
    ['already_queued', 'Your track is already queued', 'See Up Next'],
    ['idempotency_key_reused', 'That didn’t go through', 'Try again'],
    ['insufficient_credits', 'You’re out of credits', 'Buy credits'],
    ['not_checked_in', 'You’re no longer checked in', 'Back to Live'],
    ['price_changed', 'The price just changed', 'Review the new price'],
    ['track_unavailable', 'Track no longer available', 'Pick another track'],
    ['venue_offline', 'The venue went offline', 'Back to Live'],
  ])('%s reads "%s" and offers "%s"', async (code, title, action) => {
    await confirmWithRefusal(code);

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: action})).toBeEnabled();
  });

  test('gives an error haptic', async () => {
    await confirmWithRefusal('track_unavailable');
    await screen.findByText('Track no longer available');

    expect(Haptics.notificationAsync).toHaveBeenCalledWith('error');
  });

  test('is announced to screen readers', async () => {
    await confirmWithRefusal('track_unavailable');

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Track no longer available. The venue took it off the playlist.',
      ),
    );
  });

  test('removes an unavailable track from the list', async () => {
    const {server} = await renderQueueSheet({
      routes: {'POST /queue': () => errorResponse(409, 'track_unavailable')},
    });
    server.tracks = [neonOrchard];

    await pressButton('Confirm');
    await pressButton('Pick another track');

    await waitFor(() => expect(screen.queryByText('Saltwater')).toBeNull());
  });

  test('opens Buy Credits after the sheet has closed', async () => {
    await confirmWithRefusal('insufficient_credits');

    await pressButton('Buy credits');

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('BuyCredits'));
  });
});
