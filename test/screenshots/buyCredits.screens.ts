import {test} from './support/fixtures';
import {openBuyCredits, payWithCard, startMusic} from './support/scenarios';

const PACKS = /^\/credit-packs/;
const PURCHASES = /^\/purchases/;

test('purchase for a track', async ({app, recorder, createStockedVenue}) => {
  const venue = await createStockedVenue({mode: 'paid'});
  await startMusic(venue);
  await app.register();
  await app.checkIn(venue);
  await app.openBrowse();
  await app.getQueueButton('After the Rain').click();
  await recorder.capture('credits/packs', 'Best value');

  await app.getButton(/^Buy \d+ credits/).click();
  await recorder.capture('credits/paying', 'Test store');
  await app.getButton('Cancel').click();
  await recorder.capture('credits/cancelled', 'Purchase cancelled');

  await payWithCard(app, '0002');
  await recorder.capture('credits/failed', 'The payment didn’t go through');

  await payWithCard(app, '3155');
  await recorder.capture('credits/pending-approval', 'needs approval');
  await recorder.captureTransient('credits/success', 'credits added');
  await recorder.capture('credits/back-at-track', 'Balance after');
});

test('delivery faults', async ({app, recorder, faults}) => {
  await app.register();
  await openBuyCredits(app);
  await app.getButton('Restore purchases').click();
  await recorder.capture('credits/nothing-to-restore', 'Nothing to restore');

  await faults.delay(PURCHASES);
  await payWithCard(app, '4242');
  await recorder.capture('credits/verifying', 'Adding your credits');
  await faults.fail(PURCHASES, 503, 'store_unavailable');
  await recorder.capture('credits/not-credited', 'Paid, but not added yet');

  await faults.fail(PURCHASES, 422, 'receipt_invalid');
  await app.getButton('Add my credits').click();
  await recorder.capture('credits/receipt-refused', 'No credits were added');

  await faults.clear();
  await app.getButton('Restore purchases').click();
  await recorder.captureTransient('credits/restored', 'credits added');
});

test('loading', async ({app, recorder, faults}) => {
  await app.register();
  await faults.delay(PACKS);
  await openBuyCredits(app);
  await recorder.captureSkeleton('credits/loading');
  await faults.fail(PACKS);
  await recorder.capture('credits/error', 'Try again');

  await faults.clear();
  await app.setPreviewSettings({isStoreAvailable: false});
  await app.getButton('Try again').click();
  await recorder.capture('credits/store-unavailable', 'store isn’t available');

  await app.setPreviewSettings({isStoreAvailable: true});
  await app.getButton('Try again').click();
  await app.getText('Best value').waitFor();
  await app.setPreviewSettings({isOnline: false});
  await recorder.capture('credits/device-offline', 'Reconnect to buy credits');
});
