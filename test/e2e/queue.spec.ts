import {expect, test} from './support/fixtures';

test.describe('at a free venue', () => {
  test('shows a request as the patron’s own and blocks a second one', async ({
    app,
    checkInAtNewVenue,
  }) => {
    await checkInAtNewVenue();
    await app.openBrowse();

    await app.queueTrack('Neon Orchard');

    await expect(app.getText('Your track is already queued')).toBeVisible();
    await expect(app.getQueueButton('After the Rain')).toBeDisabled();
    await app.goBack();
    await expect(app.getUpNextRow('Neon Orchard')).toContainText('Yours');
  });

  test('enables Queue again once the request has played', async ({
    app,
    checkInAtNewVenue,
  }) => {
    const venue = await checkInAtNewVenue();
    await app.openBrowse();
    await app.queueTrack('Neon Orchard');
    await expect(app.getQueueButton('After the Rain')).toBeDisabled();

    await venue.startTrack('Neon Orchard');
    await venue.finishTrack('Neon Orchard');

    await expect(app.getQueueButton('After the Rain')).toBeEnabled();
  });
});

test.describe('with two patrons at one venue', () => {
  test('each sees both requests live, with only their own marked', async ({
    app,
    otherApp,
    createVenue,
  }) => {
    const venue = await createVenue();
    for (const phone of [app, otherApp]) {
      await phone.register();
      await phone.checkIn(venue);
    }

    await app.queueTrackFromLive('Neon Orchard');
    await otherApp.queueTrackFromLive('Open Late');

    await expect(app.getUpNextRow('Neon Orchard')).toContainText('Yours');
    await expect(app.getUpNextRow('Open Late')).not.toContainText('Yours');
    await expect(otherApp.getUpNextRow('Open Late')).toContainText('Yours');
    await expect(otherApp.getUpNextRow('Neon Orchard')).not.toContainText(
      'Yours',
    );
  });

  test('a rejection updates both queues and shows the requester the reason and refund', async ({
    app,
    otherApp,
    createVenue,
  }) => {
    const venue = await createVenue({mode: 'paid'});
    for (const phone of [app, otherApp]) {
      await phone.register();
      await phone.grantCredits();
      await phone.checkIn(venue);
    }
    await app.queueTrackFromLive('Neon Orchard');
    await otherApp.queueTrackFromLive('Open Late');
    await expect(app.getBalanceBadge(4)).toBeVisible();

    await venue.rejectTrack('Neon Orchard', 'Played earlier tonight');

    await expect(app.getText(/Played earlier tonight/)).toBeVisible();
    await expect(app.getBalanceBadge(5)).toBeVisible();
    for (const phone of [app, otherApp]) {
      await expect(phone.getUpNextRow('Neon Orchard')).toBeHidden();
      await expect(phone.getUpNextRow('Open Late')).toHaveText(/^1/);
    }
    await expect(otherApp.getText(/Played earlier tonight/)).toBeHidden();
    await expect(otherApp.getBalanceBadge(4)).toBeVisible();
  });
});
