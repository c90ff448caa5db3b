import {expect, test} from './support/fixtures';

test('lists an online venue in bold, ahead of a nearer offline venue in grey', async ({
  app,
  createVenue,
}) => {
  await createVenue({name: 'Amber Room', distanceM: 900});
  await createVenue({name: 'Blue Door', distanceM: 100, online: false});

  await app.register();

  const onlineName = app.getText('Amber Room');
  const offlineName = app.getText('Blue Door');
  await expect(onlineName).toHaveCSS('font-family', 'Figtree-Bold');
  await expect(offlineName).toHaveCSS('font-family', 'Figtree-Regular');
  await expect(offlineName).toHaveCSS('color', 'rgb(134, 143, 160)');
  const onlineBox = await onlineName.boundingBox();
  const offlineBox = await offlineName.boundingBox();
  expect(onlineBox!.y).toBeLessThan(offlineBox!.y);
});

test('disables Check in at an offline venue', async ({app, createVenue}) => {
  const venue = await createVenue({online: false});
  await app.register();

  await app.openVenue(venue);

  await expect(app.getButton('Check in')).toBeDisabled();
});

test('refuses a check-in from 800 m away', async ({app, createVenue}) => {
  const venue = await createVenue({distanceM: 800});
  await app.register();
  await app.openVenue(venue);

  await app.getButton('Check in').click();

  await expect(app.getText('You’re 800 m away')).toBeVisible();
  expect((await app.getMe()).checkIn).toBeNull();
});

test('keeps the session and the check-in across a reload', async ({
  app,
  checkInAtNewVenue,
}) => {
  const venue = await checkInAtNewVenue();

  await app.page.reload();
  await app.openTab('Live');
  await venue.addTrack('Saltwater');

  await expect(app.getButton('Check out')).toBeVisible();
  await expect(app.getUpNextRow('Saltwater')).toBeVisible();
});
