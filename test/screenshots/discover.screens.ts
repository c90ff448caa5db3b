import {test} from './support/fixtures';
import {getSearchField, restartWithoutCache} from './support/scenarios';
import {SEED_POSITION} from './support/seed';

const VENUE_LIST = /^\/venues\?/;

test('list and search', async ({app, recorder, faults}) => {
  await app.register({...SEED_POSITION, locationPermission: 'prompt'});
  await recorder.capture('discover/permission-prompt', 'Find the music');

  await app.getButton('Allow location').click();
  await recorder.capture('discover/list', 'Playing now');
  await recorder.scrollBy(2000);
  await recorder.capture('discover/offline-venues', 'The Signal Box');

  await getSearchField(app, 'Search venues').fill('cafe');
  await recorder.capture('discover/name-matches', 'Café Brønd');
  await getSearchField(app, 'Search venues').fill('zanzibar');
  await recorder.capture('discover/no-name-match', 'No venue matches');
  await getSearchField(app, 'Search venues').clear();

  const areaField = getSearchField(app, 'Search area');
  await areaField.click();
  await recorder.capture('discover/area-hint', 'Type a town or city');
  await areaField.fill('bristol');
  await recorder.capture(
    'discover/area-suggestions',
    app.getButton(/^Bristol,/),
  );
  await areaField.fill('qqzz');
  await recorder.capture('discover/no-such-place', 'No place called');
  await faults.delay(/^\/places/);
  await areaField.fill('york');
  await recorder.captureSkeleton('discover/area-loading');
  await faults.fail(/^\/places/);
  await recorder.capture('discover/area-error', 'Couldn’t search places');
  await faults.clear();

  await areaField.fill('kingswood');
  await app
    .getButton(/^Kingswood, England/)
    .first()
    .click();
  await recorder.capture('discover/other-area', 'Back to near me');
  await areaField.fill('lisbon');
  await app
    .getButton(/^Lisbon,/)
    .first()
    .click();
  await recorder.capture('discover/other-area-empty', 'No venues in Lisbon');
});

test('without location', async ({app, page, recorder}) => {
  await app.register({...SEED_POSITION, locationPermission: 'denied'});
  await recorder.capture('discover/denied', 'Venues A–Z');

  await getSearchField(app, 'Search area').fill('bristol');
  await app.getButton(/^Bristol, England/).click();
  await page.reload();
  await recorder.capture('discover/denied-last-area', 'around Bristol');
  await app.openTab('Map');
  await recorder.capture('discover/denied-map', 'around Bristol');

  await app.setPreviewSettings({locationPermission: 'timeout'});
  await restartWithoutCache(app);
  await recorder.captureTransient('discover/locating', 'Finding you');
  await recorder.capture(
    'discover/location-timeout',
    'Can’t find where you are',
  );
});

test('without venues or a network', async ({app, page, recorder, faults}) => {
  await app.register();
  await recorder.capture('discover/empty', 'No venues near you');

  await app.setPreviewSettings(SEED_POSITION);
  await faults.delay(VENUE_LIST);
  await restartWithoutCache(app);
  await recorder.captureSkeleton('discover/loading');
  await faults.fail(VENUE_LIST);
  await recorder.capture('discover/error', 'Couldn’t load venues');
  await faults.clear();
  await app.getButton('Try again').click();
  await app.getText('Harbour Lounge').waitFor();

  await faults.fail(VENUE_LIST);
  await page.reload();
  await recorder.capture('discover/refresh-failed', 'Couldn’t refresh venues');
  await faults.clear();

  await app.setPreviewSettings({isOnline: false});
  await recorder.capture('discover/offline-cached', 'Check-in is paused');
  await restartWithoutCache(app);
  await recorder.capture('discover/offline-no-cache', 'when you reconnect');
});

test('map', async ({app, page, recorder}) => {
  await app.register(SEED_POSITION);
  await app.openTab('Map');
  await recorder.capture('map/clusters', app.getButton(/^\d+ venues, /));

  await app.getButton('Harbour Lounge, online').click();
  await recorder.capture('map/online-pin', 'View venue');

  await getSearchField(app, 'Search venues').fill('cafe');
  await recorder.capture('map/name-matches', '2 matches');
  await app.getButton(/^Café Brønd, Offline/).click();
  await recorder.capture('map/offline-pin', 'View schedule');
  await getSearchField(app, 'Search venues').clear();

  // The Gull's Nest and Cellar Door share this coordinate.
  await app.setPreviewSettings({latitude: 51.4513, longitude: -2.5894});
  await page.reload();
  await app.openTab('Map');
  await app
    .getButton(/^2 venues, /)
    .first()
    .click();
  await recorder.capture('map/shared-coordinate', '2 venues here');

  await app.setPreviewSettings({latitude: 51.49});
  await page.reload();
  await app.openTab('Map');
  await recorder.capture('map/no-venue-in-view', 'Show the nearest venue');

  await app.setPreviewSettings({isMapAvailable: false});
  await recorder.capture('map/unavailable', 'The map isn’t available');
});
