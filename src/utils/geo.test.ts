import distances from '../../test/fixtures/distances.json';
import {
  calculateDistanceM,
  calculateMetersPerPoint,
  createCircleRing,
  roundCoordinates,
  wrapLongitude,
} from './geo';

test.each(distances)(
  'agrees with the server on a distance of $distanceM m',
  ({from, to, distanceM}) => {
    expect(calculateDistanceM(from, to)).toBeCloseTo(distanceM, 1);
  },
);

test('rounds coordinates to 3 decimals', () => {
  expect(roundCoordinates({lat: 51.45149, lng: -2.59551})).toEqual({
    lat: 51.451,
    lng: -2.596,
  });
});

test.each([
  [-2.5, -2.5],
  [181, -179],
  [-541, 179],
])('wraps longitude %d to %d', (lng, expectedLng) => {
  expect(wrapLongitude(lng)).toBe(expectedLng);
});

test('puts every vertex of a circle at its radius, at a high latitude', () => {
  const center = {lat: 69.65, lng: 18.96};

  const radiiM = createCircleRing(center, 300).map(vertex =>
    Math.round(calculateDistanceM(center, vertex)),
  );

  expect(new Set(radiiM)).toEqual(new Set([300]));
});

test('closes the ring of a circle', () => {
  const ring = createCircleRing({lat: 51, lng: -2}, 300, 8);

  expect(ring[8]).toEqual(ring[0]);
});

test('gives the map scale for 512-point tiles', () => {
  expect(calculateMetersPerPoint(60, 14)).toBeCloseTo(2.386, 3);
});
