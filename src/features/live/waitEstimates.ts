import type {LiveSnapshot, NowPlaying, Track} from '../../api/types';

const UNKNOWN_DURATION_SEC = 210;

export type Playback = {
  elapsedSec: number;
  remainingSec: number;
  /** From 0 to 1. */
  progress: number;
};

export type WaitEstimate = {
  /** 1 for the next track. */
  position: number;
  waitSec: number;
  startsAfterClosing: boolean;
};

export function hasKnownDuration(track: Track): boolean {
  return track.durationSec > 0;
}

export function estimateDurationSec(track: Track): number {
  return hasKnownDuration(track) ? track.durationSec : UNKNOWN_DURATION_SEC;
}

export function calculatePlayback(
  {track, startedAt}: NowPlaying,
  serverTimeMs: number,
): Playback {
  const durationSec = estimateDurationSec(track);
  const sinceStartSec = Math.max(
    0,
    (serverTimeMs - Date.parse(startedAt)) / 1000,
  );
  const playedSec = Math.min(sinceStartSec, durationSec);
  return {
    elapsedSec: hasKnownDuration(track) ? playedSec : sinceStartSec,
    remainingSec: durationSec - playedSec,
    progress: playedSec / durationSec,
  };
}

export function calculateRemainingSec(
  nowPlaying: NowPlaying | null,
  serverTimeMs: number,
): number {
  return nowPlaying
    ? calculatePlayback(nowPlaying, serverTimeMs).remainingSec
    : 0;
}

function estimateAtIndex(
  {nowPlaying, queue, closesAt}: LiveSnapshot,
  index: number,
  serverTimeMs: number,
): WaitEstimate {
  const waitSec = queue
    .slice(0, index)
    .reduce(
      (totalSec, item) => totalSec + estimateDurationSec(item.track),
      calculateRemainingSec(nowPlaying, serverTimeMs),
    );
  return {
    position: index + 1,
    waitSec,
    startsAfterClosing:
      closesAt !== null &&
      serverTimeMs + waitSec * 1000 >= Date.parse(closesAt),
  };
}

/** Estimates a request not yet made, which goes right after the last pending patron request. */
export function estimateRequest(
  snapshot: LiveSnapshot,
  serverTimeMs: number,
): WaitEstimate {
  const index =
    snapshot.queue.map(item => item.source).lastIndexOf('patron') + 1;
  return estimateAtIndex(snapshot, index, serverTimeMs);
}

/** Returns null when `queueItemId` is not in Up Next. */
export function estimateQueuedItem(
  snapshot: LiveSnapshot,
  queueItemId: string,
  serverTimeMs: number,
): WaitEstimate | null {
  const index = snapshot.queue.findIndex(item => item.id === queueItemId);
  return index === -1 ? null : estimateAtIndex(snapshot, index, serverTimeMs);
}

/** Estimates the patron's first pending request, or returns null if there is none. */
export function estimateNextOwnRequest(
  snapshot: LiveSnapshot,
  serverTimeMs: number,
): WaitEstimate | null {
  const item = snapshot.queue.find(({id}) =>
    snapshot.ownRequestIds.includes(id),
  );
  return item ? estimateQueuedItem(snapshot, item.id, serverTimeMs) : null;
}
