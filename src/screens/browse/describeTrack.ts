import type {TFunction} from 'i18next';

import type {Track} from '../../api/types';
import {hasKnownDuration} from '../../features/live/waitEstimates';
import {formatDuration} from '../../utils/format';

/** `Nina Okoye · 3:42`. */
export function describeTrack(track: Track, t: TFunction): string {
  const artist = track.artist || t('common.unknownArtist');
  return hasKnownDuration(track)
    ? `${artist} · ${formatDuration(track.durationSec)}`
    : artist;
}
