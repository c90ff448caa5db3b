import {getDeviceLocale} from '../i18n/deviceLocale';
import {i18n} from '../i18n/i18n';

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** `3:42` or `1:02:05`. A negative or non-finite `durationSec` reads `0:00`. */
export function formatDuration(durationSec: number): string {
  const totalSec = Number.isFinite(durationSec)
    ? Math.max(0, Math.floor(durationSec))
    : 0;
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = padToTwoDigits(totalSec % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** `<1 min`, `6 min` or `1 h 5 min`. */
export function formatWait(waitSec: number): string {
  if (waitSec < 60) {
    return i18n.t('format.waitUnderMinute');
  }
  const totalMinutes = Math.round(waitSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return i18n.t('format.waitMinutes', {minutes});
  }
  return minutes === 0
    ? i18n.t('format.waitHours', {hours})
    : i18n.t('format.waitHoursMinutes', {hours, minutes});
}

/** `under a minute` or `about 6 min`, for use inside a sentence. */
export function formatApproximateWait(waitSec: number): string {
  return waitSec < 60
    ? i18n.t('format.approximateWaitUnderMinute')
    : i18n.t('format.approximateWait', {wait: formatWait(waitSec)});
}

export function formatCount(count: number): string {
  return count.toLocaleString(getDeviceLocale());
}

/** `120 m`, `1.1 km` or `24 km`. Steps of 10 m match a phone's accuracy. */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.max(10, Math.round(distanceM / 10) * 10);
  if (roundedM < 1000) {
    return i18n.t('format.meters', {value: formatCount(roundedM)});
  }
  const value = (roundedM / 1000).toLocaleString(getDeviceLocale(), {
    maximumFractionDigits: roundedM < 10_000 ? 1 : 0,
  });
  return i18n.t('format.kilometers', {value});
}

/** `amountMinor` is in the currency's smallest unit, of 0 to 3 decimals. */
export function formatPrice(amountMinor: number, currency: string): string {
  const formatter = new Intl.NumberFormat(getDeviceLocale(), {
    style: 'currency',
    currency,
  });
  const decimalCount = formatter.resolvedOptions().maximumFractionDigits ?? 2;
  return formatter.format(amountMinor / 10 ** decimalCount);
}
