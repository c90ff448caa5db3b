import type {TFunction} from 'i18next';

import type {Track} from '../../api/types';
import {hasKnownDuration} from '../../features/live/waitEstimates';
import {formatDuration} from '../../utils/format';

export function describeArtist(track: Track, t: TFunction): string {
  return track.artist || t('common.unknownArtist');
}

/** `Nina Okoye · 3:42`. */
export function describeTrack(track: Track, t: TFunction): string {
  const artist = describeArtist(track, t);
  return hasKnownDuration(track)
    ? `${artist} · ${formatDuration(track.durationSec)}`
    : artist;
}
