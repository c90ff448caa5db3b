import {buildLiveSnapshot} from '../../../test/builders';
import {
  buildNowPlaying,
  buildQueueEvent,
  buildUpNextItem,
} from '../../../test/live';
import type {LiveSnapshot} from '../../api/types';
import {applyVenueEvent, type VenueEvent} from './applyVenueEvent';

const snapshot = buildLiveSnapshot({
  queue: [buildUpNextItem('A'), buildUpNextItem('B')],
});

function listIds({queue}: LiveSnapshot) {
  return queue.map(item => item.id);
}

test('appends an item that has no beforeQueueItemId', () => {
  const result = applyVenueEvent(snapshot, buildQueueEvent(2, {added: ['C']}));

  expect(listIds(result)).toEqual(['A', 'B', 'C']);
});

test('inserts an item before its beforeQueueItemId', () => {
  const result = applyVenueEvent(snapshot, {
    ...buildQueueEvent(2, {}),
    addedItems: [{item: buildUpNextItem('C'), beforeQueueItemId: 'B'}],
  });

  expect(listIds(result)).toEqual(['A', 'C', 'B']);
});

test('removes items', () => {
  const result = applyVenueEvent(
    snapshot,
    buildQueueEvent(2, {removed: ['A']}),
  );

  expect(listIds(result)).toEqual(['B']);
});

test('leaves its input unchanged', () => {
  applyVenueEvent(snapshot, buildQueueEvent(2, {added: ['C'], removed: ['A']}));

  expect(listIds(snapshot)).toEqual(['A', 'B']);
});

test('takes the item that starts playing out of the queue', () => {
  const nowPlaying = buildNowPlaying('A');

  const result = applyVenueEvent(snapshot, {
    type: 'nowPlaying',
    version: 2,
    nowPlaying,
  });

  expect(result).toMatchObject({nowPlaying, queue: [{id: 'B'}]});
});

test('replaces the playlist and the closing time', () => {
  const changes = {
    activePlaylist: {id: 'disco', name: 'Late Disco', endsAt: null},
    closesAt: '2027-01-09T02:00:00Z',
  };

  const result = applyVenueEvent(snapshot, {
    type: 'playlistChanged',
    version: 2,
    ...changes,
  });

  expect(result).toMatchObject(changes);
});

test('advances only the version on an unknown event type', () => {
  const event = {type: 'volumeChanged', version: 2} as unknown as VenueEvent;

  expect(applyVenueEvent(snapshot, event)).toEqual({...snapshot, version: 2});
});
