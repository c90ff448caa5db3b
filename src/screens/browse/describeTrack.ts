import type {Track} from '../../api/types';
import {hasKnownDuration} from '../../features/live/waitEstimates';
import {formatArtist, formatDuration} from '../../utils/format';

/** `Nina Okoye · 3:42`. */
export function describeTrack(track: Track): string {
  const artist = formatArtist(track);
  return hasKnownDuration(track)
    ? `${artist} · ${formatDuration(track.durationSec)}`
    : artist;
}
