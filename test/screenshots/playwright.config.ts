import {defineConfig} from '@playwright/test';

import e2eConfig from '../e2e/playwright.config';

const LOCAL_HOUR = 21;

/** Returns a time zone in which it is now LOCAL_HOUR, so that most seeded venues are open. */
function findEveningTimeZone(): string {
  const offsetHours = ((LOCAL_HOUR - new Date().getUTCHours() + 12) % 24) - 12;
  // The sign of an Etc zone is the opposite of its UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

process.env.SEED_TIME_ZONE ??= findEveningTimeZone();

export default defineConfig(e2eConfig, {
  testMatch: '*.screens.ts',
  globalSetup: './support/globalSetup.ts',
  timeout: 300_000,
  use: {
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: process.env.SEED_TIME_ZONE,
  },
});
