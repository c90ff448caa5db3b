import {act, screen, waitFor} from '@testing-library/react-native';

import {buildMe} from '../../../test/builders';
import {pressButton} from '../../../test/interactions';
import {advanceTime, SERVER_TIME} from '../../../test/live';
import {getCurrentRoute} from '../../../test/renderApp';
import {
  findQueueButton,
  neonOrchard,
  OWN_REQUEST_PENDING,
  renderBrowse,
  saltwater,
} from '../../../test/renderBrowse';

describe('at a free venue', () => {
  test('disables Queue while an own request is pending', async () => {
    await renderBrowse({live: OWN_REQUEST_PENDING});

    expect(await findQueueButton('Saltwater')).toBeDisabled();
  });

  test('says when the pending request plays', async () => {
    const nowPlaying = {
      queueItemId: 'other',
      track: saltwater,
      startedAt: SERVER_TIME,
    };
    await renderBrowse({live: {...OWN_REQUEST_PENDING, nowPlaying}});

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Your track is already queuedNeon Orchard plays in about 3 min.',
    );
  });

  test('disables Queue while an own request is playing', async () => {
    const nowPlaying = {
      queueItemId: 'own',
      track: neonOrchard,
      startedAt: SERVER_TIME,
    };
    await renderBrowse({live: {nowPlaying, ownRequestIds: ['own']}});

    expect(await findQueueButton('Saltwater')).toBeDisabled();
  });

  test('enables Queue once the request has played', async () => {
    const {changeVenue} = await renderBrowse({live: OWN_REQUEST_PENDING});
    await screen.findByText('Your track is already queued');

    await changeVenue({queue: [], ownRequestIds: []});

    await waitFor(async () =>
      expect(await findQueueButton('Saltwater')).toBeEnabled(),
    );
  });
});

describe('at a paid venue', () => {
  test('shows the balance', async () => {
    await renderBrowse({live: {mode: 'paid'}, creditBalance: 5});

    expect(
      await screen.findByRole('button', {name: 'Balance: 5 credits'}),
    ).toBeOnTheScreen();
  });

  test('keeps Queue enabled while an own request is pending', async () => {
    await renderBrowse({
      live: {...OWN_REQUEST_PENDING, mode: 'paid'},
      creditBalance: 5,
    });

    expect(
      await screen.findByRole('button', {name: 'Queue Saltwater for 1 credit'}),
    ).toBeEnabled();
  });

  test('opens Buy Credits with a balance of 0', async () => {
    await renderBrowse({live: {mode: 'paid'}});

    await pressButton('Queue Saltwater for 1 credit');
    await advanceTime();

    expect(getCurrentRoute()).toMatchObject({
      name: 'BuyCredits',
      params: {venueId: 'venue-1'},
    });
  });

  test('returns from a purchase to the sheet of the chosen track', async () => {
    const {server, socketServer} = await renderBrowse({live: {mode: 'paid'}});
    await pressButton('Queue Saltwater for 1 credit');
    server.me = {...server.me, creditBalance: 5};

    act(() => socketServer.emit({type: 'balance', creditBalance: 5}));
    await pressButton('Close');

    expect(
      await screen.findByRole('heading', {name: 'Saltwater'}),
    ).toBeOnTheScreen();
  });

  test('opens no sheet on return without a purchase', async () => {
    await renderBrowse({live: {mode: 'paid'}});
    await pressButton('Queue Saltwater for 1 credit');

    await pressButton('Close');
    await findQueueButton('Saltwater');

    expect(screen.queryByRole('heading', {name: 'Saltwater'})).toBeNull();
  });
});

describe('when queueing stops being possible', () => {
  test('disables Queue while the device is offline', async () => {
    const {services} = await renderBrowse();
    await screen.findByText('Saltwater');

    act(() => services.connectivity.setOnline(false));

    expect(await findQueueButton('Saltwater')).toBeDisabled();
  });

  test('says that the venue went offline', async () => {
    const {changeVenue} = await renderBrowse();
    await screen.findByText('Saltwater');

    await changeVenue({online: false});

    expect(
      await screen.findByText('It isn’t taking requests right now.'),
    ).toBeOnTheScreen();
  });

  test('leads back to Live without a check-in', async () => {
    await renderBrowse({routes: {'GET /me': buildMe()}});

    await pressButton('Back to Live');

    expect(getCurrentRoute()?.name).toBe('Live');
  });
});
