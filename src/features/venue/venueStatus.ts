import type {Venue} from '../../api/types';
import {i18n} from '../../i18n';
import {formatUpcomingTime} from '../../utils/format';

type OfflineReason = 'back' | 'temporarilyOffline' | 'unscheduled';

/** `nextOpenAt` is in the past while a scheduled slot is running. */
export function getOfflineReason(
  {nextOpenAt}: Venue,
  nowMs: number,
): OfflineReason {
  if (!nextOpenAt) {
    return 'unscheduled';
  }
  return Date.parse(nextOpenAt) > nowMs ? 'back' : 'temporarilyOffline';
}

/** The playlist of an online venue, or when an offline one is back. */
export function formatVenueStatus(venue: Venue, nowMs: number): string {
  if (venue.online) {
    return venue.activePlaylistName || i18n.t('venue.status.playing');
  }
  return i18n.t(`venue.status.${getOfflineReason(venue, nowMs)}`, {
    time: venue.nextOpenAt ? formatUpcomingTime(venue.nextOpenAt, nowMs) : '',
  });
}
