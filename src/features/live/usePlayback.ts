import type {NowPlaying} from '../../api/types';
import {useServerTime} from './useServerTime';
import {calculatePlayback, type Playback} from './waitEstimates';

export const PLAYBACK_TICK_MS = 1_000;

/** Re-renders its caller on every tick, so call it in the smallest component that shows progress. */
export function usePlayback(nowPlaying: NowPlaying): Playback {
  return calculatePlayback(nowPlaying, useServerTime(PLAYBACK_TICK_MS));
}
