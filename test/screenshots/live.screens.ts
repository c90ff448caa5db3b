import {test} from './support/fixtures';
import {
  addTracks,
  checkInWithCredits,
  expireCheckIn,
  playTrack,
  requestTracks,
  restartWithoutCache,
  startMusic,
} from './support/scenarios';
import {listSeededTracks} from './support/seed';

test('free venue', async ({app, recorder, createStockedVenue}) => {
  const venue = await createStockedVenue();
  await app.register();
  await app.openTab('Live');
  await recorder.capture('live/not-checked-in', 'You’re not checked in');

  await app.getButton('Find a venue').click();
  await app.checkIn(venue);
  await recorder.capture('live/between-tracks', 'Between tracks');
  await playTrack(venue, 'Slow Burn Sunday');
  await recorder.capture('live/empty-up-next', 'Now playing');
  await addTracks(venue, ['Brass Monkey Blues', 'Linen', 'Neon Orchard']);
  await recorder.capture('live/free', 'Neon Orchard');

  await requestTracks(app, venue, ['After the Rain']);
  const [request] = (await venue.getSnapshot()).queue;
  const tracks = (await listSeededTracks()).filter(
    (_, index) => index % 12 === 1,
  );
  for (const {id: trackId} of tracks) {
    await venue.api.send('POST', '/player/queue', {
      trackId,
      beforeQueueItemId: request!.id,
    });
  }
  await recorder.capture('live/own-request-out-of-view', 'Yours is');
  await recorder.scrollBy(5000);
  await recorder.capture('live/long-up-next', 'After the Rain');
  await recorder.scrollBy(-5000);

  await app.getButton('Check out').click();
  await recorder.capture('live/check-out', 'Stay checked in');
  await venue.rejectTrack('After the Rain', 'Skipped by staff');
  await recorder.capture('live/banner-under-sheet', 'Skipped by staff');
});

test('paid venue', async ({app, recorder, createStockedVenue}) => {
  const venue = await createStockedVenue({mode: 'paid'});
  await startMusic(venue);
  await checkInWithCredits(app, venue);
  await requestTracks(app, venue, [
    'Neon Orchard',
    'Brass Monkey Blues',
    'After the Rain',
  ]);
  await recorder.capture('live/own-request-pending', 'After the Rain');

  await app.openTab('Discover');
  await recorder.capture('live/mini-player', 'Your track plays in');
  await venue.rejectTrack('Brass Monkey Blues', 'Skipped by staff');
  await recorder.captureTransient('live/rejection-banner', 'won’t play');
  await app.getButton('Dismiss').click();

  await venue.finishTrack('Last Train to Lisbon');
  await venue.startTrack('Neon Orchard', 20);
  await recorder.captureTransient(
    'live/playing-banner',
    'Your track is playing',
  );
  await app.openTab('Live');
  await app.getText('Your track is playing').waitFor({state: 'hidden'});
  await recorder.capture('live/own-request-playing', 'Now playing');

  await app.setPreviewSettings({isOnline: false});
  await recorder.capture('live/device-offline', 'Last updated at');
  await app.setPreviewSettings({isOnline: true});
  await app.getText('Now playing').waitFor();

  await venue.goOffline();
  await recorder.capture('live/venue-offline', 'refunded');
});

test('faults', async ({app, page, recorder, faults, createStockedVenue}) => {
  const venue = await createStockedVenue();
  await startMusic(venue);
  await checkInWithCredits(app, venue);
  await app.getText('Saltwater').waitFor();

  await faults.fail(/\/live$/);
  await page.reload();
  await app.openTab('Live');
  await recorder.capture('live/reconnecting', 'Reconnecting');

  await faults.delay(/\/live$/);
  await restartWithoutCache(app);
  await app.openTab('Live');
  await recorder.captureSkeleton('live/loading');
  await faults.fail(/\/live$/);
  await recorder.capture('live/error', 'Couldn’t load the queue');

  await expireCheckIn(app, faults);
  await recorder.capture('live/check-in-expired', 'Check in again');
});
