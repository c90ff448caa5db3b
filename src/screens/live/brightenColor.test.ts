import {brightenColor} from './brightenColor';

test.each([
  ['#001020', '#0070e0'],
  ['#FF0000', '#e00000'],
  ['#C0A0A0', '#e04848'],
  ['#50504F', '#e0e0e0'],
  ['#000000', '#e0e0e0'],
])('turns %s into %s', (color, expected) => {
  expect(brightenColor(color)).toBe(expected);
});
