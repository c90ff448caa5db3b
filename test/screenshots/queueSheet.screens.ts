import {addMinutes} from 'date-fns';

import {test} from './support/fixtures';
import {
  addTracks,
  checkInWithCredits,
  scheduleSlot,
  startMusic,
} from './support/scenarios';

const QUEUE = /^\/queue/;
/** Refusals that the app predicts, so that only a race gets them from the server. */
const RACE_REFUSALS = [
  [409, 'already_queued', 'already queued'],
  [402, 'insufficient_credits', 'You’re out of credits'],
  [409, 'idempotency_key_reused', 'That didn’t go through'],
  [403, 'not_checked_in', 'You’re no longer checked in'],
  [409, 'track_unavailable', 'Track no longer available'],
] as const;

test('review', async ({app, recorder, createStockedVenue}) => {
  const venue = await createStockedVenue();
  await startMusic(venue);
  await checkInWithCredits(app, venue);
  await app.openBrowse();
  await app.getQueueButton('After the Rain').click();
  await recorder.capture('sheet/free', 'Plays in');

  await venue.setMode('paid');
  await recorder.capture(
    'sheet/refused-price_changed',
    'The price just changed',
  );
  await app.getButton('Review the new price').click();
  await recorder.capture('sheet/paid', 'Balance after');

  await app.setPreviewSettings({isOnline: false});
  await recorder.capture('sheet/device-offline', 'Queueing is paused');
  await app.setPreviewSettings({isOnline: true});

  await app.getButton('Confirm').click();
  await recorder.capture('sheet/success', 'You’re in the queue');
  await app.getButton('Done').click();

  await app.getQueueButton('After the Rain').click();
  await recorder.capture('sheet/duplicate', 'Already in Up Next');
  await app.getButton('Cancel').click();

  await addTracks(venue, ['Linen', 'Tidal']);
  await scheduleSlot(venue, addMinutes(new Date(), 6));
  await app.getQueueButton('Amber').click();
  await recorder.capture('sheet/before-closing', 'may not play before closing');

  await venue.goOffline();
  await recorder.capture(
    'sheet/refused-venue_offline',
    'The venue went offline',
  );
});

test('faults', async ({app, page, recorder, faults, createStockedVenue}) => {
  const venue = await createStockedVenue({mode: 'paid'});
  await startMusic(venue);
  await checkInWithCredits(app, venue);
  await app.openBrowse();

  for (const [status, code, title] of RACE_REFUSALS) {
    await faults.fail(QUEUE, status, code);
    await app.getQueueButton('After the Rain').click();
    await app.getButton('Confirm').click();
    await recorder.capture(`sheet/refused-${code}`, title);
    await page.keyboard.press('Escape');
    await page.getByRole('dialog').waitFor({state: 'hidden'});
  }

  await faults.delay(QUEUE);
  await app.getQueueButton('After the Rain').click();
  await app.getButton('Confirm').click();
  await recorder.capture('sheet/sending', 'Sending');
  await recorder.capture('sheet/timeout', 'That took too long');

  await app.getButton('Cancel').click();
  await app.getQueueButton('After the Rain').click();
  await recorder.capture('sheet/after-timeout', 'Your last try got no answer');
});
