import {buildLiveSnapshot} from '../../../test/builders';
import {
  buildNowPlaying,
  buildUpNextItem,
  SERVER_TIME_MS,
} from '../../../test/live';
import {
  calculatePlayback,
  estimateNextOwnRequest,
  estimateQueuedItem,
  estimateRequest,
} from './waitEstimates';

describe('calculatePlayback', () => {
  test.each([
    ['mid-track', 50, 200, {elapsedSec: 50, remainingSec: 150, progress: 0.25}],
    ['past its end', 260, 200, {elapsedSec: 200, remainingSec: 0, progress: 1}],
    [
      'before its start',
      -3,
      200,
      {elapsedSec: 0, remainingSec: 200, progress: 0},
    ],
    [
      'of unknown duration',
      105,
      0,
      {elapsedSec: 105, remainingSec: 105, progress: 0.5},
    ],
    [
      'of unknown duration past 210 s',
      400,
      0,
      {elapsedSec: 400, remainingSec: 0, progress: 1},
    ],
  ])('measures a track %s', (_name, elapsedSec, durationSec, expected) => {
    const nowPlaying = buildNowPlaying('A', elapsedSec, {durationSec});

    expect(calculatePlayback(nowPlaying, SERVER_TIME_MS)).toEqual(expected);
  });
});

describe('estimateRequest', () => {
  test('waits for the current track and the patron requests, not for trailing venue tracks', () => {
    const snapshot = buildLiveSnapshot({
      nowPlaying: buildNowPlaying('A', 50, {durationSec: 200}),
      queue: [
        buildUpNextItem('B', {durationSec: 60}, 'venue'),
        buildUpNextItem('C', {durationSec: 100}),
        buildUpNextItem('D', {durationSec: 300}, 'venue'),
      ],
    });

    expect(estimateRequest(snapshot, SERVER_TIME_MS)).toEqual({
      position: 3,
      waitSec: 310,
      startsAfterClosing: false,
    });
  });

  test('goes first when only venue tracks are queued', () => {
    const snapshot = buildLiveSnapshot({
      queue: [buildUpNextItem('B', {}, 'venue')],
    });

    expect(estimateRequest(snapshot, SERVER_TIME_MS)).toMatchObject({
      position: 1,
      waitSec: 0,
    });
  });

  test('counts an unknown duration as 210 s', () => {
    const snapshot = buildLiveSnapshot({
      queue: [buildUpNextItem('B', {durationSec: 0})],
    });

    expect(estimateRequest(snapshot, SERVER_TIME_MS).waitSec).toBe(210);
  });

  test.each([
    ['2027-01-08T21:03:00Z', true],
    ['2027-01-08T21:04:00Z', false],
  ])('compares a start at 21:03:20 with closesAt %s', (closesAt, expected) => {
    const snapshot = buildLiveSnapshot({
      closesAt,
      queue: [buildUpNextItem('B', {durationSec: 200})],
    });

    expect(estimateRequest(snapshot, SERVER_TIME_MS).startsAfterClosing).toBe(
      expected,
    );
  });
});

test('has no estimate for an item that is not queued', () => {
  expect(
    estimateQueuedItem(buildLiveSnapshot(), 'A', SERVER_TIME_MS),
  ).toBeNull();
});

test('estimates the first of several own requests', () => {
  const snapshot = buildLiveSnapshot({
    queue: ['A', 'B', 'C'].map(title =>
      buildUpNextItem(title, {durationSec: 200}),
    ),
    ownRequestIds: ['C', 'B'],
  });

  expect(estimateNextOwnRequest(snapshot, SERVER_TIME_MS)).toMatchObject({
    position: 2,
    waitSec: 200,
  });
});
