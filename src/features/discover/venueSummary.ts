import type {Venue} from '../../api/types';
import {i18n} from '../../i18n';
import {formatDistance} from '../../utils/format';
import {calculateDistanceM, type Coordinates} from '../../utils/geo';
import {formatVenueStatus} from '../venue/venueStatus';

/** What every rendering of a venue on Discover depends on. */
export type SummaryContext = {
  position: Coordinates | null;
  nowMs: number;
  isStale: boolean;
};

export function describeVenue(venue: Venue, {position, nowMs}: SummaryContext) {
  const status = formatVenueStatus(venue, nowMs);
  const distance =
    position && formatDistance(calculateDistanceM(position, venue));
  const accessibilityLabel = [
    venue.name,
    i18n.t(venue.online ? 'venue.online' : 'venue.offline'),
    status,
    i18n.t(`common.${venue.mode}`),
    distance,
  ]
    .filter(Boolean)
    .join(', ');
  return {status, distance, accessibilityLabel};
}
