import {buildVenueDetail} from '../../../test/builders';
import type {VenueDetail} from '../../api/types';
import {createScheduleRows} from './scheduleRows';

const FRIDAY_EVENING = '2027-01-08T21:00:00Z';
const upcomingSlots = [
  ['2027-01-08T18:00:00Z', '2027-01-08T23:00:00Z', 'Sunset Soul'],
  ['2027-01-08T23:00:00Z', '2027-01-09T02:00:00Z', 'Late Disco'],
  ['2027-01-09T18:00:00Z', '2027-01-09T23:00:00Z', 'Sunset Soul'],
].map(([startsAt = '', endsAt = '', playlistName = '']) => ({
  startsAt,
  endsAt,
  playlistName,
}));

function createRows(overrides: Partial<VenueDetail>, now = FRIDAY_EVENING) {
  const venue = buildVenueDetail({upcomingSlots, ...overrides});
  return createScheduleRows(venue, Date.parse(now));
}

test('words the running, the next and a later slot', () => {
  expect(createRows({}).map(row => row.time)).toEqual([
    'Until 11 pm',
    '11 pm – 2 am',
    'Sat 6 pm',
  ]);
});

test("uses the venue's time zone", () => {
  expect(createRows({timeZone: 'America/New_York'})[0]?.time).toBe(
    'Until 6 pm',
  );
});

test('marks only the running slot as playing', () => {
  expect(createRows({}).map(row => row.isPlaying)).toEqual([
    true,
    false,
    false,
  ]);
});

test('marks nothing as playing at an offline venue', () => {
  expect(createRows({online: false}).some(row => row.isPlaying)).toBe(false);
});

test('leads with a playlist that plays outside the schedule', () => {
  expect(createRows({activePlaylistName: 'Staff Picks'})[0]).toMatchObject({
    time: 'Now',
    playlistName: 'Staff Picks',
  });
});

test('omits a slot that has ended since the venue was loaded', () => {
  const rows = createRows({online: false}, '2027-01-08T23:00:00Z');

  expect(rows.map(row => row.time)).toEqual(['Until 2 am', 'Sat 6 pm']);
});
