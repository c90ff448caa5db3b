import {i18n} from '../i18n';

/** The API sends an empty `artist` for a track without that tag. */
export function formatArtist({artist}: {artist: string}): string {
  return artist || i18n.t('common.unknownArtist');
}
