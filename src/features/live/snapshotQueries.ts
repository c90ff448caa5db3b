import type {LiveSnapshot, Track} from '../../api/types';
import {estimateDurationSec} from './waitEstimates';

export type OwnRequest = {
  queueItemId: string;
  track: Track;
  status: 'pending' | 'playing';
};

export type UpNextEntry = {
  id: string;
  track: Track;
  position: number;
  isOwn: boolean;
  /** The total duration of the entries above this one. */
  durationAheadSec: number;
};

/** Lists the patron's playing and pending requests, in play order. */
export function listOwnRequests({
  nowPlaying,
  queue,
  ownRequestIds,
}: LiveSnapshot): OwnRequest[] {
  const ownIds = new Set(ownRequestIds);
  const requests: OwnRequest[] = queue
    .filter(({id}) => ownIds.has(id))
    .map(({id, track}) => ({queueItemId: id, track, status: 'pending'}));
  if (nowPlaying && ownIds.has(nowPlaying.queueItemId)) {
    const {queueItemId, track} = nowPlaying;
    requests.unshift({queueItemId, track, status: 'playing'});
  }
  return requests;
}

export function findOwnRequest(snapshot: LiveSnapshot): OwnRequest | null {
  return listOwnRequests(snapshot)[0] ?? null;
}

export function getOwnTrackIds(snapshot: LiveSnapshot): Set<string> {
  return new Set(listOwnRequests(snapshot).map(({track}) => track.id));
}

export function getQueuedTrackIds({queue}: LiveSnapshot): Set<string> {
  return new Set(queue.map(({track}) => track.id));
}

export function listUpNextEntries({
  queue,
  ownRequestIds,
}: LiveSnapshot): UpNextEntry[] {
  const ownIds = new Set(ownRequestIds);
  const entries: UpNextEntry[] = [];
  let durationAheadSec = 0;
  for (const {id, track} of queue) {
    const position = entries.length + 1;
    entries.push({
      id,
      track,
      position,
      isOwn: ownIds.has(id),
      durationAheadSec,
    });
    durationAheadSec += estimateDurationSec(track);
  }
  return entries;
}
