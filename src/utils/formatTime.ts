import {differenceInCalendarDays, differenceInHours, subHours} from 'date-fns';

import {getDeviceHourCycle, getDeviceLocale} from '../i18n/deviceLocale';
import {i18n} from '../i18n/i18n';

/** An ISO 8601 string, a Date or epoch milliseconds. */
type Instant = string | Date | number;

const EVENING_START_HOUR = 17;
const NIGHT_END_HOUR = 5;
const SLOT_RANGE_HORIZON_HOURS = 12;

function formatDate(
  time: Instant,
  options: Intl.DateTimeFormatOptions,
): string {
  return new Intl.DateTimeFormat(getDeviceLocale(), options).format(
    new Date(time),
  );
}

/** `10 pm` or `9:39 pm` on a 12-hour clock, and `04:00` on a 24-hour clock. */
export function formatClockTime(time: Instant, timeZone?: string): string {
  return formatDate(time, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getDeviceHourCycle(),
    timeZone,
  })
    .replace(/\s/g, ' ')
    .replace(/^\d:\d\d$/, unpaddedTime => `0${unpaddedTime}`)
    .replace(/:00(?= [ap]\.?m)/i, '')
    .replace(/\b[AP]M\b/, dayPeriod => dayPeriod.toLowerCase());
}

/** `Sat 6 pm`. */
function formatWeekdayTime(time: Instant, timeZone?: string): string {
  return i18n.t('format.weekdayAndTime', {
    weekday: formatDate(time, {weekday: 'short', timeZone}),
    time: formatClockTime(time, timeZone),
  });
}

function isTonight(time: Instant, now: Instant): boolean {
  const hour = new Date(time).getHours();
  const isNightHour = hour >= EVENING_START_HOUR || hour < NIGHT_END_HOUR;
  // A night out runs past midnight, so its day ends at NIGHT_END_HOUR.
  const nightOffset = differenceInCalendarDays(
    subHours(time, NIGHT_END_HOUR),
    subHours(now, NIGHT_END_HOUR),
  );
  return isNightHour && nightOffset === 0;
}

function formatUpcomingDay(time: Instant, now: Instant): string {
  if (isTonight(time, now)) {
    return i18n.t('format.upcomingTonight');
  }
  const dayOffset = differenceInCalendarDays(time, now);
  if (dayOffset === 0) {
    return i18n.t('format.upcomingToday');
  }
  if (dayOffset === 1) {
    return i18n.t('format.upcomingTomorrow');
  }
  return dayOffset < 7
    ? formatDate(time, {weekday: 'long'})
    : formatDate(time, {day: 'numeric', month: 'short'});
}

/** `tonight, 10 pm`, `tomorrow, 6 pm` or `Saturday, 9 pm`. */
export function formatUpcomingTime(time: Instant, now: Instant): string {
  return i18n.t('format.dayAndTime', {
    day: formatUpcomingDay(time, now),
    time: formatClockTime(time),
  });
}

function formatPastDay(time: Instant, now: Instant): string {
  const dayOffset = differenceInCalendarDays(now, time);
  if (dayOffset <= 0) {
    return i18n.t('format.pastToday');
  }
  if (dayOffset === 1) {
    return i18n.t('format.pastYesterday');
  }
  const isCurrentYear =
    new Date(time).getFullYear() === new Date(now).getFullYear();
  return formatDate(time, {
    day: 'numeric',
    month: 'short',
    year: isCurrentYear ? undefined : 'numeric',
  });
}

/** `Today, 9:35 pm` or `8 Jan, 9:35 pm`. */
export function formatPastTime(time: Instant, now: Instant): string {
  return i18n.t('format.dayAndTime', {
    day: formatPastDay(time, now),
    time: formatClockTime(time),
  });
}

/** `January 2027`. */
export function formatMonthYear(time: Instant): string {
  return formatDate(time, {month: 'long', year: 'numeric'});
}

/** `Until 11 pm` while running, `11 pm – 2 am` when near, else `Sat 6 pm`. */
export function formatSlotTime(
  slot: {startsAt: Instant; endsAt: Instant},
  now: Instant,
  timeZone?: string,
): string {
  const end = formatClockTime(slot.endsAt, timeZone);
  if (new Date(slot.startsAt) <= new Date(now)) {
    return i18n.t('format.until', {time: end});
  }
  if (differenceInHours(slot.startsAt, now) < SLOT_RANGE_HORIZON_HOURS) {
    const start = formatClockTime(slot.startsAt, timeZone);
    return i18n.t('format.timeRange', {start, end});
  }
  return formatWeekdayTime(slot.startsAt, timeZone);
}
