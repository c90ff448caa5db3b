import {buildTrackRecord} from '../e2e/support/tracks';
import {test} from './support/fixtures';
import {
  addTracks,
  playTrack,
  requestTracks,
  scheduleSlot,
} from './support/scenarios';
import {SEED_POSITION} from './support/seed';

const STANDARD_PHONE = {width: 390, height: 844};
const SMALL_PHONE = {width: 320, height: 568};

const LAYOUTS = [
  {name: 'standard', viewport: STANDARD_PHONE},
  {name: 'small-phone', viewport: SMALL_PHONE},
  {name: 'large-phone', viewport: {width: 430, height: 932}},
  {name: 'large-text', viewport: STANDARD_PHONE, fontScale: 2},
  {name: 'small-phone-large-text', viewport: SMALL_PHONE, fontScale: 2},
  {name: 'long-names', viewport: STANDARD_PHONE, hasLongNames: true},
  {name: 'small-phone-long-names', viewport: SMALL_PHONE, hasLongNames: true},
];

// The venue's name and the title have 140 characters each.
const LONG_VENUE_NAME =
  'The Extraordinarily Long-Winded Society of Midnight Record Collectors, Amateur Astronomers and Friends of the Floating Harbour Tap Room Club';
const LONG_TRACK = buildTrackRecord(
  '1 Night We Missed the Last Train to Lisbon and Danced Until the Bakers Opened (Extended Twelve-Inch Version, Live at the Docks) [Remastered]',
  'The Greater Avonmouth Philharmonic Disco Orchestra featuring the Marigold Sisters',
);

for (const {name, viewport, fontScale = 1, hasLongNames} of LAYOUTS) {
  test.describe(() => {
    test.use({viewport});

    test(name, async ({app, page, recorder, createStockedVenue}) => {
      const directory = `layouts/${name}`;
      const venue = await createStockedVenue({
        mode: 'paid',
        ...(hasLongNames && {name: LONG_VENUE_NAME, tracks: [LONG_TRACK]}),
      });
      const playingTitle = hasLongNames ? LONG_TRACK.id : 'After the Rain';
      const requestedTitle = hasLongNames ? LONG_TRACK.id : '40% Proof';
      await scheduleSlot(venue);

      await app.open({fontScale});
      await recorder.capture(`${directory}/welcome`, 'Pick the next song');
      await app.register(hasLongNames ? {} : SEED_POSITION);
      await app.grantCredits();
      await recorder.capture(`${directory}/discover`, 'Playing now');
      await app.openTab('Map');
      await app.getButton(/^(Harbour|The Extra).*, online$/).click();
      await recorder.capture(`${directory}/map`, 'View venue');
      await app.getButton('View venue').click();
      await recorder.capture(`${directory}/venue`, 'Full week');

      await playTrack(venue, playingTitle);
      await venue.addTrack('Saltwater');
      await app.goBack();
      await app.openTab('List');
      await app.open();
      await app.checkIn(venue);
      await app.openBrowse();
      await recorder.capture(`${directory}/browse`, requestedTitle);
      await app.getQueueButton(requestedTitle).click();
      await recorder.capture(`${directory}/sheet`, 'Plays in');
      await app.getButton('Confirm').click();
      await recorder.capture(`${directory}/queued`, 'You’re in the queue');
      await app.getButton('See Up Next').click();
      await addTracks(venue, ['Nordlys', 'Neon Orchard', 'Slow Burn Sunday']);
      await recorder.capture(`${directory}/live`, 'Up next · 5');
      await requestTracks(app, venue, ['Brass Monkey Blues']);
      await recorder.scrollBy(2000);
      await recorder.capture(`${directory}/up-next`, 'Slow Burn Sunday');
      await app.getButton('Check out').click();
      await recorder.capture(`${directory}/check-out`, 'Stay checked in');
      await app.getButton('Stay checked in').click();

      await app.openTab('Profile');
      await venue.rejectTrack('Brass Monkey Blues', 'Skipped by staff');
      await recorder.captureTransient(`${directory}/banner`, 'won’t play');
      await app.getText(/won’t play/).waitFor({state: 'hidden'});
      await recorder.capture(`${directory}/profile`, 'Your balance');
      await app.getButton('Buy more').click();
      await recorder.capture(`${directory}/buy-credits`, 'Best value');
      await app.getButton('Close').click();
      await page.getByLabel('See all requests').click();
      await recorder.capture(`${directory}/history`, 'Request history');
    });
  });
}
