import {addHours, startOfHour} from 'date-fns';

import type {AppDriver} from '../../e2e/support/AppDriver';
import type {VenueDriver} from '../../e2e/support/VenueDriver';
import type {FaultInjector} from './FaultInjector';

const PLAYING_POSITION_SEC = 84;

export async function playTrack(venue: VenueDriver, trackId: string) {
  await venue.addTrack(trackId);
  await venue.startTrack(trackId, PLAYING_POSITION_SEC);
}

export async function addTracks(venue: VenueDriver, trackIds: string[]) {
  for (const trackId of trackIds) {
    await venue.addTrack(trackId);
  }
}

/** Plays "Last Train to Lisbon", with "Saltwater" pending. */
export async function startMusic(venue: VenueDriver) {
  await playTrack(venue, 'Last Train to Lisbon');
  await venue.addTrack('Saltwater');
}

/** Gives the venue one daily slot, which is under way and ends at `endsAt`. */
export async function scheduleSlot(
  venue: VenueDriver,
  endsAt = startOfHour(addHours(new Date(), 4)),
) {
  const formatTime = (date: Date) =>
    date.toLocaleTimeString('en-GB', {
      timeZone: process.env.SEED_TIME_ZONE,
      timeStyle: 'short',
    });
  await venue.api.send('PUT', '/player/schedule', {
    timeZone: process.env.SEED_TIME_ZONE,
    slots: [1, 2, 3, 4, 5, 6, 7].map(weekday => ({
      weekday,
      startTime: formatTime(startOfHour(addHours(new Date(), -1))),
      endTime: formatTime(endsAt),
      playlistId: 'tonight',
    })),
  });
}

/** Queues tracks through the API, as the signed-in patron. */
export async function requestTracks(
  app: AppDriver,
  venue: VenueDriver,
  trackIds: string[],
) {
  const {mode} = await venue.getSnapshot();
  const expectedCredits = mode === 'paid' ? 1 : 0;
  // The snapshot that follows a reconnection signals that the app has seen the requests.
  await app.setPreviewSettings({isOnline: false});
  for (const trackId of trackIds) {
    await app.api.send('POST', '/queue', {
      venueId: venue.id,
      trackId,
      expectedCredits,
    });
  }
  const snapshotResponse = app.page.waitForResponse(/\/live$/);
  await app.setPreviewSettings({isOnline: true});
  await snapshotResponse;
}

/** Registers, buys 5 credits and checks in. Ends on Live. */
export async function checkInWithCredits(app: AppDriver, venue: VenueDriver) {
  await app.register();
  await app.grantCredits();
  await app.checkIn(venue);
}

export async function openBuyCredits(app: AppDriver) {
  await app.openTab('Profile');
  await app.getButton('Buy credits').click();
}

export async function payWithCard(app: AppDriver, lastDigits: string) {
  await app.getButton(/^Buy \d+ credits/).click();
  await app.page.getByRole('radio', {name: lastDigits}).click();
  await app.getButton(/^Pay /).click();
  await app.page.getByRole('dialog').waitFor({state: 'hidden'});
}

/** Restarts the app with its session and without its cached responses. */
export async function restartWithoutCache(app: AppDriver) {
  await app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => !key.endsWith(':session'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await app.page.reload();
}

/** Restarts the app as if its check-in had reached the 4-hour limit. Ends on Live. */
export async function expireCheckIn(app: AppDriver, faults: FaultInjector) {
  const {checkIn} = await app.getMe();
  await faults.overrideFields(/^\/me$/, {
    checkIn: null,
    lastCheckIn: {...checkIn, endedAt: new Date(), endReason: 'expired'},
  });
  await app.page.reload();
  await app.openTab('Live');
}

export function getSearchField(app: AppDriver, name: string | RegExp) {
  return app.page.getByRole('searchbox', {name});
}
