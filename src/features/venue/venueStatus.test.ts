import {buildVenue} from '../../../test/builders';
import {formatVenueStatus} from './venueStatus';

// A Friday evening in the device's time zone.
const NOW_MS = new Date(2027, 0, 8, 19).getTime();

test('names the playlist of an online venue', () => {
  expect(formatVenueStatus(buildVenue(), NOW_MS)).toBe('Sunset Soul');
});

test.each([
  ['Back tonight, 10 pm', new Date(2027, 0, 8, 22).toISOString()],
  ['Back Sunday, 9 pm', new Date(2027, 0, 10, 21).toISOString()],
  ['Temporarily offline', new Date(2027, 0, 8, 18).toISOString()],
  ['No music scheduled', null],
])('describes an offline venue as "%s"', (expected, nextOpenAt) => {
  const venue = buildVenue({online: false, nextOpenAt});

  expect(formatVenueStatus(venue, NOW_MS)).toBe(expected);
});
