import {expect, test} from './support/fixtures';

test('a patron goes from Welcome to a played paid request and deletes the account', async ({
  app,
  createVenue,
}) => {
  const venue = await createVenue({mode: 'paid'});
  await venue.addTrack('Saltwater');
  await venue.startTrack('Saltwater');

  await test.step('register and allow location', async () => {
    await app.register({locationPermission: 'prompt'});
    await app.getButton('Allow location').click();
  });

  await test.step('check in', async () => {
    await app.checkIn(venue);
    await expect(app.getText('Saltwater')).toBeVisible();
  });

  await test.step('buy credits and queue the chosen track', async () => {
    await app.openBrowse();
    await app.getQueueButton('Neon Orchard').click();
    await app.page.getByRole('radio', {name: /^5 credits/}).click();
    await app.getButton(/^Buy 5 credits/).click();
    await app.getButton(/^Pay /).click();
    await app.getButton('Confirm').click();
    await app.getButton('See Up Next').click();
    await expect(app.getUpNextRow('Neon Orchard')).toContainText('Yours');
    await expect(app.getBalanceBadge(4)).toBeVisible();
  });

  await test.step('watch the request play', async () => {
    await venue.startTrack('Neon Orchard');
    await expect(app.getText('Your track is playing')).toBeVisible();
    await venue.finishTrack('Neon Orchard');
    await app.openTab('Profile');
    await expect(app.getText('Played')).toBeVisible();
  });

  await test.step('delete the account', async () => {
    await app.getButton('Delete account').click();
    await expect(app.getText('You will lose 4 credits')).toBeVisible();
    await app.getButton('Delete my account').click();
    await expect(app.getText('Your account was deleted')).toBeVisible();
    await expect(app.getMe()).rejects.toThrow('returned 401');
  });
});
