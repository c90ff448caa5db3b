import {getDeviceHourCycle, getDeviceLocale} from '../i18n/deviceLocale';
import {
  formatApproximateWait,
  formatClockTime,
  formatDistance,
  formatDuration,
  formatMonthYear,
  formatPastTime,
  formatPrice,
  formatSlotTime,
  formatUpcomingTime,
  formatWait,
} from './format';

jest.mock('../i18n/deviceLocale');

// Times without an offset are local, so these tests hold in any time zone.
const FRIDAY_EVENING = '2027-01-08T20:00';

function setDeviceLocale(locale: string, hourCycle?: 'h12' | 'h23') {
  jest.mocked(getDeviceLocale).mockReturnValue(locale);
  jest.mocked(getDeviceHourCycle).mockReturnValue(hourCycle);
}

beforeEach(() => setDeviceLocale('en-GB', 'h12'));

test.each([
  [222, '3:42'],
  [59.9, '0:59'],
  [3725, '1:02:05'],
  [-3, '0:00'],
  [NaN, '0:00'],
])('formatDuration(%d) is %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [59, '<1 min'],
  [350, '6 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('formatWait(%d) is %s', (waitSec, expected) => {
  expect(formatWait(waitSec)).toBe(expected);
});

test.each([
  [0, 'under a minute'],
  [350, 'about 6 min'],
])('formatApproximateWait(%d) is %s', (waitSec, expected) => {
  expect(formatApproximateWait(waitSec)).toBe(expected);
});

test.each([
  [0, '10 m'],
  [123, '120 m'],
  [996, '1 km'],
  [1140, '1.1 km'],
  [1_234_400, '1,234 km'],
])('formatDistance(%d) is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test.each([
  ['en-GB', 299, 'GBP', '£2.99'],
  ['en-US', 299, 'JPY', '¥299'],
  ['en-US', 2990, 'KWD', 'KWD\u00a02.990'],
  ['de-DE', 1299, 'EUR', '12,99\u00a0€'],
])(
  'formatPrice in %s of %d %s is %s',
  (locale, amountMinor, currency, expected) => {
    setDeviceLocale(locale);

    expect(formatPrice(amountMinor, currency)).toBe(expected);
  },
);

test.each([
  ['en-GB', 'h12', '22:00', '10 pm'],
  ['en-GB', 'h12', '00:30', '12:30 am'],
  ['en-US', undefined, '21:39', '9:39 pm'],
  ['en-US', 'h23', '22:00', '22:00'],
  ['en-GB', 'h23', '04:00', '04:00'],
  ['de-DE', undefined, '22:00', '22:00'],
] as const)(
  'formatClockTime in %s with cycle %s shows %s as %s',
  (locale, hourCycle, time, expected) => {
    setDeviceLocale(locale, hourCycle);

    expect(formatClockTime(`2027-01-08T${time}`)).toBe(expected);
  },
);

test('formatClockTime uses the given time zone', () => {
  expect(formatClockTime('2027-01-08T22:00:00Z', 'Europe/Berlin')).toBe(
    '11 pm',
  );
});

test.each([
  ['2027-01-08T22:00', FRIDAY_EVENING, 'tonight, 10 pm'],
  ['2027-01-09T01:00', FRIDAY_EVENING, 'tonight, 1 am'],
  ['2027-01-08T22:00', '2027-01-08T02:00', 'today, 10 pm'],
  ['2027-01-08T12:00', '2027-01-08T09:00', 'today, 12 pm'],
  ['2027-01-09T18:00', FRIDAY_EVENING, 'tomorrow, 6 pm'],
  ['2027-01-11T21:00', FRIDAY_EVENING, 'Monday, 9 pm'],
  ['2027-01-15T18:00', FRIDAY_EVENING, '15 Jan, 6 pm'],
])('formatUpcomingTime of %s at %s is %s', (time, now, expected) => {
  expect(formatUpcomingTime(time, now)).toBe(expected);
});

test.each([
  ['2027-01-08T19:35', 'Today, 7:35 pm'],
  ['2027-01-07T23:00', 'Yesterday, 11 pm'],
  ['2027-01-02T21:35', '2 Jan, 9:35 pm'],
  ['2026-12-31T21:35', '31 Dec 2026, 9:35 pm'],
])('formatPastTime of %s is %s', (time, expected) => {
  expect(formatPastTime(time, FRIDAY_EVENING)).toBe(expected);
});

test('formatMonthYear names the month', () => {
  expect(formatMonthYear(FRIDAY_EVENING)).toBe('January 2027');
});

test.each([
  ['2027-01-08T18:00', '2027-01-08T23:00', 'Until 11 pm'],
  ['2027-01-08T23:00', '2027-01-09T02:00', '11 pm – 2 am'],
  ['2027-01-09T18:00', '2027-01-09T23:00', 'Sat 6 pm'],
])('formatSlotTime from %s to %s is %s', (startsAt, endsAt, expected) => {
  expect(formatSlotTime({startsAt, endsAt}, FRIDAY_EVENING)).toBe(expected);
});
