import {test} from './support/fixtures';
import {expireCheckIn, getSearchField, scheduleSlot} from './support/scenarios';
import {SEED_POSITION} from './support/seed';

const VENUE_DETAIL = /^\/venues\/[\w-]+$/;
const LOCATION_FAILURES = [
  ['denied', 'Location is off for Jukepin'],
  ['servicesOff', 'Location services are off'],
  ['approximate', 'Precise location needed'],
  ['timeout', 'Can’t find where you are'],
] as const;

test('check-in', async ({app, recorder, faults}) => {
  await app.register(SEED_POSITION);
  await app.getButton(/^Café Électrique,/).click();
  await recorder.capture('venue/out-of-range', 'Full week');
  await app.getButton('Check in').click();
  await recorder.capture('venue/too-far', 'Get within 300 m');
  await app.goBack();

  await app.getButton(/^Harbour Lounge,/).click();
  await recorder.capture('venue/in-range', 'Full week');
  for (const [locationPermission, title] of LOCATION_FAILURES) {
    await app.setPreviewSettings({locationPermission});
    await app.getButton('Check in').click();
    await recorder.capture(`venue/location-${locationPermission}`, title);
  }
  await app.setPreviewSettings({locationPermission: 'granted'});

  await faults.delay(/^\/checkins/);
  await app.getButton('Check in').click();
  await recorder.capture('venue/checking-in', 'Checking you in');
  await faults.fail(/^\/checkins/);
  await recorder.capture('venue/check-in-failed', 'Couldn’t check you in');
  await faults.clear();

  await app.getButton('Check in').click();
  await app.getButton('Browse music').waitFor();
  await app.openTab('Discover');
  await app.getButton(/^Harbour Lounge,/).click();
  await recorder.capture('venue/checked-in-here', 'You’re checked in here');
  await app.getText('Full week').click();
  await recorder.scrollBy(400);
  await recorder.capture('venue/full-week', 'Show less');
  await app.goBack();

  await app.getButton(/^The Copper Fox,/).click();
  await recorder.capture('venue/checked-in-elsewhere', 'ends that check-in');
  await app.setPreviewSettings({isOnline: false});
  await recorder.capture('venue/device-offline', 'until you’re back online');
});

test('offline venues', async ({app, recorder, createVenue}) => {
  const venue = await createVenue({name: 'The Tin Roof', online: false});
  await scheduleSlot(venue);
  await app.register();
  await app.openVenue(venue);
  await recorder.capture('venue/temporarily-offline', 'The music should be on');
  await app.goBack();

  await app.setPreviewSettings(SEED_POSITION);
  await getSearchField(app, 'Search venues').fill('brond');
  await app.getButton(/^Café Brønd,/).click();
  await recorder.capture('venue/next-opening', 'Full week');
  await app.goBack();

  await getSearchField(app, 'Search venues').fill('signal');
  await app.getButton(/^The Signal Box,/).click();
  await recorder.capture('venue/no-schedule', 'Nothing scheduled');
});

test('loading', async ({app, recorder, faults}) => {
  await app.register(SEED_POSITION);
  await faults.delay(VENUE_DETAIL);
  await app.getButton(/^Harbour Lounge,/).click();
  await recorder.captureSkeleton('venue/schedule-loading');
  await faults.fail(VENUE_DETAIL);
  await recorder.capture('venue/schedule-error', 'Couldn’t load the schedule');
});

test('loading without a cached row', async ({
  app,
  recorder,
  faults,
  createVenue,
}) => {
  const venue = await createVenue();
  await app.register();
  await app.checkIn(venue);
  await app.setPreviewSettings(SEED_POSITION);
  await app.openTab('Discover');
  await app.getText('Harbour Lounge').waitFor();
  await expireCheckIn(app, faults);
  await app.getButton('Check in again').waitFor();
  await faults.delay(VENUE_DETAIL);
  await app.getButton('Check in again').click();
  await recorder.captureSkeleton('venue/loading');
  await faults.fail(VENUE_DETAIL);
  await recorder.capture('venue/error', 'Couldn’t load this venue');
  await faults.fail(VENUE_DETAIL, 404, 'venue_not_found');
  await app.getButton('Try again').click();
  await recorder.capture('venue/not-found', 'has left Jukepin');
});
