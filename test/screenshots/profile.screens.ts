import {test} from './support/fixtures';
import {
  checkInWithCredits,
  openBuyCredits,
  payWithCard,
  requestTracks,
  restartWithoutCache,
} from './support/scenarios';

const PROFILE_DATA = /^\/me/;
const NEXT_PAGE = /cursor=./;
const HISTORY_PAGE_SIZE = 50;

test('histories', async ({app, page, recorder, createStockedVenue}) => {
  const venue = await createStockedVenue({mode: 'paid'});
  await checkInWithCredits(app, venue);
  await app.grantCredits('credits_12');
  await requestTracks(app, venue, [
    'Thick Cut',
    'Slow Burn Sunday',
    'Brass Monkey Blues',
    'Saltwater',
    'Neon Orchard',
  ]);
  for (const trackId of ['Thick Cut', 'Slow Burn Sunday']) {
    await venue.startTrack(trackId);
    await venue.finishTrack(trackId);
  }
  await venue.rejectTrack('Brass Monkey Blues', 'Skipped by staff');
  await venue.startTrack('Saltwater');
  await restartWithoutCache(app);
  await app.openTab('Profile');
  await recorder.capture('profile/filled', 'Brass Monkey Blues');

  await page.getByLabel('See all requests').click();
  await recorder.capture('profile/request-history', 'Thick Cut');
  await app.goBack();
  await page.getByLabel('See all purchases').click();
  await recorder.capture('profile/purchase-history', 'Purchase history');
  await app.goBack();

  await app.setPreviewSettings({isOnline: false});
  await recorder.scrollBy(-2000);
  await recorder.capture('profile/device-offline', 'may be out of date');
  await app.setPreviewSettings({isOnline: true});

  await recorder.scrollBy(2000);
  await recorder.capture('profile/account-section', 'GeoNames');
  await app.getButton('Log out').click();
  await recorder.capture('profile/log-out', 'Log out?');
});

test('history pages', async ({app, page, recorder, faults}) => {
  await app.register();
  for (let count = 0; count <= HISTORY_PAGE_SIZE; count++) {
    await app.grantCredits();
  }
  await faults.delay(NEXT_PAGE);
  await page.reload();
  await app.openTab('Profile');
  await page.getByLabel('See all purchases').click();
  await app.getText('Purchase history').waitFor();
  await recorder.scrollBy(10_000);
  await page.getByLabel('Loading').last().scrollIntoViewIfNeeded();
  await recorder.captureSkeleton('profile/next-page-loading');
  await faults.fail(NEXT_PAGE);
  await recorder.capture('profile/next-page-failed', 'Couldn’t load more');
});

test('deletion', async ({app, recorder, faults}) => {
  await app.register();
  await app.openTab('Profile');
  await recorder.capture('profile/empty', 'No purchases yet');

  await app.grantCredits();
  await app.page.reload();
  await app.openTab('Profile');
  await app.getButton('Delete account').click();
  await recorder.capture('profile/deletion', 'You will lose 5 credits');

  await faults.delay(/^\/me$/);
  await app.getButton('Delete my account').click();
  await recorder.capture('profile/deleting', 'Deleting');
  await faults.fail(/^\/me$/);
  await recorder.capture('profile/deletion-failed', 'Something went wrong');

  await faults.clear();
  await app.getButton('Delete my account').click();
  await recorder.capture('welcome/account-deleted', 'Your account was deleted');
});

test('deletion with a payment that is not credited', async ({
  app,
  recorder,
  faults,
}) => {
  await app.register();
  await openBuyCredits(app);
  await faults.fail(/^\/purchases/, 503, 'store_unavailable');
  await payWithCard(app, '4242');
  await app.getText('Paid, but not added yet').waitFor();
  await app.getButton('Close').click();
  await app.getButton('Delete account').click();
  await app.getButton('Delete my account').click();
  await recorder.capture('profile/deletion-with-payment', 'Delete anyway');
});

test('loading', async ({app, recorder, faults}) => {
  await app.register();
  await faults.delay(PROFILE_DATA);
  await restartWithoutCache(app);
  await app.openTab('Profile');
  await recorder.captureSkeleton('profile/loading');
  await faults.fail(PROFILE_DATA);
  await recorder.capture('profile/error', 'Couldn’t load your profile');

  await faults.clear();
  await faults.fail(/^\/me\//);
  await app.page.reload();
  await app.openTab('Profile');
  await recorder.capture(
    'profile/history-error',
    'Couldn’t load your requests',
  );
});
