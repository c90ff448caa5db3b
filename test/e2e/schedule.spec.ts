import {addMinutes, addSeconds, startOfMinute} from 'date-fns';

import {expect, test} from './support/fixtures';
import {startSimulator} from './support/simulator';

const SIMULATOR_STARTUP_SEC = 10;
/** Slots start on a whole minute, and Discover refreshes every 30 s. */
const ONLINE_TIMEOUT_MS = 150_000;

test('a grey venue turns online when its scheduled slot starts', async ({
  app,
  createVenue,
}, testInfo) => {
  test.slow();
  const venue = await createVenue({online: false});
  await app.register();
  const venueName = app.getText(venue.name);
  await expect(venueName).toHaveCSS('font-family', 'Figtree-Regular');
  const startsAt = addMinutes(
    startOfMinute(addSeconds(new Date(), SIMULATOR_STARTUP_SEC)),
    1,
  );

  const stopSimulator = await startSimulator(
    venue,
    startsAt,
    testInfo.outputPath('simulator'),
  );

  try {
    await expect(venueName).toHaveCSS('font-family', 'Figtree-Bold', {
      timeout: ONLINE_TIMEOUT_MS,
    });
    await expect(app.getVenueRow(venue)).toContainText('Late Disco');
    const {nowPlaying} = await venue.getSnapshot();
    expect(Date.parse(nowPlaying!.startedAt)).toBeGreaterThanOrEqual(
      startsAt.getTime(),
    );
  } finally {
    await stopSimulator();
  }
});
