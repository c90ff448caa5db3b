import {act, screen} from '@testing-library/react-native';

import {buildQueueItem} from '../../../test/builders';
import {pendingResponse} from '../../../test/fakes/FakeApi';
import {
  advanceTime,
  buildNowPlaying,
  buildQueueEvent,
  buildUpNextItem,
  installServerClock,
  listUpNextRows,
  renderLive,
} from '../../../test/live';
import {requestAccepted} from '../../features/live/liveActions';

const LIVE_ROUTE = 'GET /venues/:id/live';

installServerClock();

describe('Up Next', () => {
  test('says so when it is empty', async () => {
    await renderLive();

    expect(screen.getByText('Nothing queued yet')).toBeOnTheScreen();
  });

  test('lists each track with its position and wait, and marks only own requests', async () => {
    await renderLive({
      snapshot: {
        nowPlaying: buildNowPlaying('Tidal', 80, {durationSec: 200}),
        queue: [
          buildUpNextItem('Saltwater', {durationSec: 240}),
          buildUpNextItem('Neon Orchard'),
        ],
        ownRequestIds: ['Neon Orchard'],
      },
    });

    const [first, second] = listUpNextRows();
    expect(first).toHaveTextContent('1SaltwaterNina Okoye2 min');
    expect(second).toHaveTextContent('2Neon OrchardNina OkoyeYours6 min');
  });

  test('counts the waits down', async () => {
    await renderLive({
      snapshot: {
        nowPlaying: buildNowPlaying('Tidal', 0, {durationSec: 70}),
        queue: [buildUpNextItem('Saltwater')],
      },
    });

    await advanceTime(15_000);

    expect(listUpNextRows()[0]).toHaveTextContent(/<1 min$/);
  });

  test('marks an accepted request before the refetch answers', async () => {
    const {api, emit, store} = await renderLive();
    await emit(buildQueueEvent(2, {added: ['Saltwater']}));
    api.on(LIVE_ROUTE, pendingResponse);

    act(() =>
      store.dispatch(requestAccepted(buildQueueItem({id: 'Saltwater'}))),
    );
    await advanceTime();

    expect(listUpNextRows()[0]).toHaveTextContent(/Yours/);
  });

  test('marks an own request whose response this phone never received', async () => {
    const {emit} = await renderLive();

    await emit(buildQueueEvent(2, {added: ['Saltwater']}), {
      type: 'requestUpdated',
      item: buildQueueItem({id: 'Saltwater'}),
    });

    expect(listUpNextRows()[0]).toHaveTextContent(/Yours/);
  });

  test('gives the position of an own request far down the list', async () => {
    await renderLive({
      snapshot: {
        queue: ['A', 'B', 'C', 'D'].map(title =>
          buildUpNextItem(title, {durationSec: 200}),
        ),
        ownRequestIds: ['D'],
      },
    });

    expect(
      screen.getByText('Yours is 4th in line · about 10 min'),
    ).toBeOnTheScreen();
  });
});
