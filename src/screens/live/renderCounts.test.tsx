import {screen} from '@testing-library/react-native';

import {setAppState} from '../../../test/appState';
import {
  advanceTime,
  buildNowPlaying,
  buildPing,
  buildQueueEvent,
  buildUpNextItem,
  installServerClock,
  listUpNextRows,
  renderLive,
} from '../../../test/live';
import {Text, TrackRow} from '../../components';

// Spies that render the real components. Every visible part of Live renders one of the two.
jest.mock('../../components/Text', () => ({
  Text: jest.fn(jest.requireActual('../../components/Text').Text),
}));
jest.mock('../../components/TrackRow', () => {
  const actual = jest.requireActual('../../components/TrackRow');
  return {...actual, TrackRow: jest.fn(actual.TrackRow)};
});

installServerClock();

async function renderQueue(titles: string[]) {
  const context = await renderLive({
    snapshot: {
      nowPlaying: buildNowPlaying('Tidal', 50, {durationSec: 200}),
      queue: titles.map(title => buildUpNextItem(title)),
    },
  });
  // The list mounts its rows over several frames.
  await advanceTime(500);
  jest.mocked(Text).mockClear();
  jest.mocked(TrackRow).mockClear();
  return context;
}

function listRenderedTexts() {
  return jest.mocked(Text).mock.calls.map(([props]) => props.children);
}

function listRenderedRows() {
  return jest.mocked(TrackRow).mock.calls.map(([props]) => props.track.title);
}

test('a progress tick re-renders only the progress bar', async () => {
  await renderQueue(['A', 'B', 'C']);

  await advanceTime(1000);

  expect(listRenderedTexts()).toEqual(['0:51', '-2:29']);
});

test('a ping re-renders no row', async () => {
  const {emit} = await renderQueue(['A', 'B', 'C']);

  await emit(buildPing(1));

  expect(listRenderedRows()).toEqual([]);
});

test('an added item renders only its own row', async () => {
  const {emit} = await renderQueue(['A', 'B', 'C']);

  await emit(buildQueueEvent(2, {added: ['D']}));

  expect(listRenderedRows()).toEqual(['D']);
});

test('a removed item re-renders only the rows that moved up', async () => {
  const {emit} = await renderQueue(['A', 'B', 'C', 'D']);

  await emit(buildQueueEvent(2, {removed: ['C']}));

  expect(listRenderedRows()).toEqual(['D']);
});

test('a queue event does not re-render the now playing card', async () => {
  const {emit} = await renderQueue(['A']);

  await emit(buildQueueEvent(2, {added: ['B']}));

  expect(listRenderedTexts()).not.toContain('Tidal');
});

test('a 1,000-item Up Next mounts fewer than 30 rows', async () => {
  await renderQueue(Array.from({length: 1000}, (_, index) => `Track ${index}`));

  expect(screen.getByText('Up next · 1,000')).toBeOnTheScreen();
  expect(listUpNextRows()[0]).toHaveTextContent(/Track 0/);
  expect(listUpNextRows().length).toBeLessThan(30);
});

test('no timer runs in the background', async () => {
  await renderQueue(['A']);

  setAppState('background');
  // Long enough for the last progress animation to end.
  await advanceTime(2000);

  expect(jest.getTimerCount()).toBe(0);
});
