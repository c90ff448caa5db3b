import {test as base, expect, type Page} from '@playwright/test';

import type {Coordinates} from '../../../src/utils/geo';
import {AppDriver} from './AppDriver';
import {VenueDriver, type VenueOptions} from './VenueDriver';

type Fixtures = {
  /** A position at least 50 km from any other test's, so that tests can share one database. */
  origin: Coordinates;
  createVenue: (options?: VenueOptions) => Promise<VenueDriver>;
  app: AppDriver;
  /** A second phone, with its own storage and patron. */
  otherApp: AppDriver;
  /** Creates a venue, registers the patron of `app` and checks in there. Ends on Live. */
  checkInAtNewVenue: (options?: VenueOptions) => Promise<VenueDriver>;
};

let originCount = 0;

async function provideApp(
  page: Page,
  origin: Coordinates,
  provide: (app: AppDriver) => Promise<void>,
) {
  const app = new AppDriver(page, origin);
  await provide(app);
  expect(app.getConsoleProblems(), 'console errors and warnings').toEqual([]);
}

export const test = base.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this pattern, so it cannot be omitted.
  // eslint-disable-next-line no-empty-pattern
  origin: async ({}, provide, {workerIndex}) => {
    originCount += 1;
    await provide({lat: 55 - originCount / 2, lng: workerIndex - 170});
  },

  createVenue: async ({origin}, provide) => {
    const venues: VenueDriver[] = [];
    await provide(async (options = {}) => {
      const venue = await VenueDriver.create(origin, options);
      venues.push(venue);
      return venue;
    });
    venues.forEach(venue => venue.stopHeartbeats());
  },

  app: ({page, origin}, provide) => provideApp(page, origin, provide),

  otherApp: async ({browser, origin}, provide) => {
    const page = await browser.newPage();
    await provideApp(page, origin, provide).finally(() => page.close());
  },

  checkInAtNewVenue: async ({app, createVenue}, provide) => {
    await provide(async options => {
      const venue = await createVenue(options);
      await app.register();
      await app.checkIn(venue);
      return venue;
    });
  },
});

export {expect};
