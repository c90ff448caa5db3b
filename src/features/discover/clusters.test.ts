import {buildVenue} from '../../../test/builders';
import type {Venue} from '../../api/types';
import {createClusterIndex, listVenueGroups} from './clusters';

const CENTER = {lat: 51.451, lng: -2.595};

function buildVenues(count: number, spacingDegrees: number): Venue[] {
  return Array.from({length: count}, (_, index) =>
    buildVenue({
      id: `venue-${index}`,
      lat: CENTER.lat + index * spacingDegrees,
      lng: CENTER.lng,
    }),
  );
}

function listGroups(venues: Venue[], zoom: number) {
  return listVenueGroups(createClusterIndex(venues), {center: CENTER, zoom});
}

test('has no groups without venues', () => {
  expect(listGroups([], 14)).toEqual([]);
});

test('clusters venues whose pins would overlap', () => {
  const groups = listGroups(buildVenues(2, 0.0005), 14);

  expect(groups.map(group => group.venues.length)).toEqual([2]);
});

test('splits a cluster at its expansion zoom', () => {
  const venues = buildVenues(2, 0.0005);
  const [cluster] = listGroups(venues, 12);

  expect(listGroups(venues, cluster!.expansionZoom!)).toHaveLength(2);
});

test('has no expansion zoom for venues at one coordinate', () => {
  expect(listGroups(buildVenues(2, 0), 14)[0]?.expansionZoom).toBeNull();
});

test('lists every venue of a large cluster', () => {
  expect(listGroups(buildVenues(25, 0), 14)[0]?.venues).toHaveLength(25);
});

test('keeps the 80 markers nearest to the center', () => {
  const ids = listGroups(buildVenues(200, 0.01), 14).map(group => group.id);

  expect([ids.length, ids.at(0), ids.at(-1)]).toEqual([
    80,
    'venue-79',
    'venue-0',
  ]);
});
