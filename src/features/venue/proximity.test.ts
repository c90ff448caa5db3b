import {formatOutOfRangeDistance, getProximity} from './proximity';

const METERS_PER_DEGREE = 111_194.93;

test.each([
  {distanceM: 299.9, accuracyM: 10, expected: 'inRange'},
  {distanceM: 300.1, accuracyM: 10, expected: 'tooFar'},
  {distanceM: 350, accuracyM: 100, expected: 'tooFar'},
  {distanceM: 100, accuracyM: 2000, expected: 'approximate'},
  {distanceM: 1400, accuracyM: 2000, expected: 'approximate'},
  {distanceM: 9000, accuracyM: 2000, expected: 'tooFar'},
])(
  'is $expected at $distanceM m with an accuracy of $accuracyM m',
  ({distanceM, accuracyM, expected}) => {
    const position = {lat: distanceM / METERS_PER_DEGREE, lng: 0, accuracyM};

    expect(getProximity(position, {lat: 0, lng: 0}).kind).toBe(expected);
  },
);

test('never shows a refused distance as the allowed radius', () => {
  expect(formatOutOfRangeDistance(302)).toBe('310 m');
});
