import {getCalendars, getLocales} from 'expo-localization';

export function getDeviceLocale(): string {
  return getLocales()[0].languageTag;
}

/** The device's clock setting, or undefined where the locale decides. */
export function getDeviceHourCycle(): 'h12' | 'h23' | undefined {
  const {uses24hourClock} = getCalendars()[0];
  if (uses24hourClock === null) {
    return undefined;
  }
  return uses24hourClock ? 'h23' : 'h12';
}
