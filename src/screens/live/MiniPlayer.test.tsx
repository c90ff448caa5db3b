import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  buildNowPlaying,
  buildUpNextItem,
  installServerClock,
  renderLive,
} from '../../../test/live';
import {getCurrentRoute} from '../../../test/renderApp';

const nowPlaying = buildNowPlaying('Tidal', 80, {durationSec: 200});

installServerClock();

function queryMiniPlayer() {
  return screen.queryByHintText('Opens the live queue');
}

test.each([
  [
    'the track, artist and venue',
    {nowPlaying},
    'Tidal. Nina Okoye · Harbour Lounge',
  ],
  ['the venue between tracks', {}, 'Between tracks. Harbour Lounge'],
  [
    'an own playing track',
    {nowPlaying, ownRequestIds: ['Tidal']},
    'Tidal. Your pick, on now at Harbour Lounge',
  ],
  [
    'the wait for an own request',
    {
      nowPlaying,
      queue: [buildUpNextItem('A', {durationSec: 240}), buildUpNextItem('B')],
      ownRequestIds: ['B'],
    },
    'Tidal. Your track plays in about 6 min',
  ],
])('shows %s', async (_name, snapshot, expected) => {
  await renderLive({route: 'Profile', snapshot});

  expect(queryMiniPlayer()).toHaveAccessibleName(expected);
});

test('marks the track stale while disconnected', async () => {
  const {closeSocket} = await renderLive({
    route: 'Profile',
    snapshot: {nowPlaying},
  });

  await closeSocket();

  expect(queryMiniPlayer()).toHaveAccessibleName(
    'Tidal. Last heard at Harbour Lounge',
  );
});

test('opens Live, where it is hidden', async () => {
  await renderLive({route: 'Profile'});

  fireEvent.press(queryMiniPlayer()!);
  await advanceTime();

  expect(getCurrentRoute()?.name).toBe('Live');
  expect(queryMiniPlayer()).toBeNull();
});

test('is hidden without a check-in', async () => {
  await renderLive({route: 'Profile', me: {checkIn: null}});

  expect(queryMiniPlayer()).toBeNull();
});
