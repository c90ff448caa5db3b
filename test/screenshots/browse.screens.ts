import {test} from './support/fixtures';
import {
  getSearchField,
  requestTracks,
  scheduleSlot,
  startMusic,
} from './support/scenarios';

const FIRST_PAGE = /\/(tracks|genres)/;
const NEXT_PAGE = /\/tracks\?.*cursor=/;

test('free venue', async ({app, recorder, createStockedVenue}) => {
  const venue = await createStockedVenue();
  await scheduleSlot(venue);
  await startMusic(venue);
  await app.register();
  await app.checkIn(venue);
  await app.openBrowse();
  await recorder.capture('browse/free', 'After the Rain');

  await venue.addTrack('Amber');
  await recorder.capture('browse/track-in-up-next', 'In Up Next');

  await getSearchField(app, /^Search title/).fill('polka');
  await recorder.capture('browse/no-match', 'No tracks match');
  await getSearchField(app, /^Search title/).fill('night');
  await recorder.capture('browse/matches', /\d+ matches/);
  await getSearchField(app, /^Search title/).clear();

  await app.setPreviewSettings({isOnline: false});
  await recorder.capture('browse/device-offline', 'Queueing is paused');
  await app.setPreviewSettings({isOnline: true});

  await requestTracks(app, venue, ['After the Rain']);
  await recorder.capture('browse/already-queued', 'already queued');

  await venue.goOffline();
  await recorder.capture('browse/venue-offline', 'Back to Live');
});

test('paid venue', async ({app, recorder, createStockedVenue}) => {
  const venue = await createStockedVenue({mode: 'paid'});
  await app.register();
  await app.checkIn(venue);
  await app.openBrowse();
  await recorder.capture('browse/no-credits', 'Pick one, then buy');
  await app.grantCredits();
  await recorder.capture('browse/paid', app.getBalanceBadge(5));

  await venue.setPlaylistTracks([]);
  await recorder.capture('browse/empty-playlist', 'No tracks to pick yet');

  venue.stopHeartbeats();
  await venue.api.send('PUT', '/player/playlists/late', {
    name: 'Late Disco',
    kind: 'smart',
    rule: {genres: ['Disco', 'Funk']},
  });
  await venue.api.send('POST', '/player/heartbeat', {
    online: true,
    activePlaylistId: 'late',
  });
  await recorder.capture('browse/playlist-changed', 'The playlist changed');
});

test('loading', async ({app, recorder, faults, createStockedVenue}) => {
  const venue = await createStockedVenue();
  await app.register();
  await app.checkIn(venue);
  await faults.delay(FIRST_PAGE);
  await app.openBrowse();
  await recorder.captureSkeleton('browse/loading');
  await faults.fail(FIRST_PAGE);
  await recorder.capture('browse/error', 'Couldn’t load the music');

  await faults.delay(NEXT_PAGE);
  await app.getButton('Try again').click();
  await app.getText('After the Rain').waitFor();
  await recorder.scrollBy(10_000);
  await app.page.getByLabel('Loading').last().scrollIntoViewIfNeeded();
  await recorder.captureSkeleton('browse/next-page-loading');
  await faults.fail(NEXT_PAGE);
  await recorder.capture(
    'browse/next-page-failed',
    'Couldn’t load more tracks',
  );
});
