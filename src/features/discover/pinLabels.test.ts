import {buildVenue} from '../../../test/builders';
import {createPinGroup} from './clusters';
import {hasRoomForLabel} from './pinLabels';

// At zoom 14 on the equator, 0.001 degrees are 23 points.
const pin = createPinGroup(buildVenue({id: 'pin', lat: 0, lng: 0}));

test.each([
  ['just north', false, 0.002, 0],
  ['just east', false, 0, 0.003],
  ['just south', true, -0.002, 0],
  ['far north', true, 0.005, 0],
  ['far east', true, 0, 0.005],
])(
  'with another pin %s, room for a label is %s',
  (_name, expected, lat, lng) => {
    const otherPin = createPinGroup(buildVenue({id: 'other', lat, lng}));

    expect(hasRoomForLabel(pin, [pin, otherPin], 14)).toBe(expected);
  },
);

test('zooming in makes room for a label', () => {
  const otherPin = createPinGroup(
    buildVenue({id: 'other', lat: 0.002, lng: 0}),
  );

  expect(hasRoomForLabel(pin, [pin, otherPin], 16)).toBe(true);
});
