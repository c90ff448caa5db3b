import type {Venue} from '../../api/types';
import {calculateDistanceM, type Coordinates} from '../../utils/geo';

export type VenueListItem =
  | {type: 'header'; id: 'online' | 'offline' | 'byName'; venueCount: number}
  | {type: 'venue'; id: string; venue: Venue};

/** Online first, then nearest; by name alone when `position` is unknown. */
export function sortVenues(
  venues: Venue[],
  position: Coordinates | null,
): Venue[] {
  if (!position) {
    return [...venues].sort((left, right) =>
      left.name.localeCompare(right.name),
    );
  }
  return [...venues].sort(
    (left, right) =>
      Number(right.online) - Number(left.online) ||
      calculateDistanceM(position, left) - calculateDistanceM(position, right),
  );
}

function createSection(
  id: 'online' | 'offline' | 'byName',
  venues: Venue[],
): VenueListItem[] {
  if (venues.length === 0) {
    return [];
  }
  return [
    {type: 'header', id, venueCount: venues.length},
    ...venues.map(venue => ({type: 'venue' as const, id: venue.id, venue})),
  ];
}

export function createVenueListItems(
  sortedVenues: Venue[],
  hasPosition: boolean,
): VenueListItem[] {
  if (!hasPosition) {
    return createSection('byName', sortedVenues);
  }
  return [
    ...createSection(
      'online',
      sortedVenues.filter(venue => venue.online),
    ),
    ...createSection(
      'offline',
      sortedVenues.filter(venue => !venue.online),
    ),
  ];
}
