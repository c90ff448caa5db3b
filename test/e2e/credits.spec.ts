import type {RequestRecord} from '../../src/api/types';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const HEARTBEAT_EXPIRY_TIMEOUT_MS = 150_000;

async function openPaymentSheet(app: AppDriver) {
  await app.page.getByRole('radio', {name: /^5 credits/}).click();
  await app.getButton('Buy 5 credits for £2.99').click();
}

async function buyFiveCredits(app: AppDriver) {
  await openPaymentSheet(app);
  await app.getButton('Pay £2.99').click();
}

async function listRequests(app: AppDriver): Promise<RequestRecord[]> {
  const page: {items: RequestRecord[]} = await app.api.send(
    'GET',
    '/me/requests',
  );
  return page.items;
}

test.describe('with no credits at a paid venue', () => {
  test.beforeEach(async ({app, checkInAtNewVenue}) => {
    await checkInAtNewVenue({mode: 'paid'});
    await app.openBrowse();
  });

  test('Queue opens Buy Credits', async ({app}) => {
    await app.getQueueButton('Saltwater').click();

    await expect(
      app.page.getByRole('heading', {name: 'Buy credits'}),
    ).toBeVisible();
  });

  test('5 bought credits pay for 3 pending requests and leave 2', async ({
    app,
  }) => {
    await app.getButton('Balance: 0 credits').click();
    await buyFiveCredits(app);
    await expect(app.getButton('Balance: 5 credits')).toBeVisible();

    for (const title of ['Saltwater', 'Neon Orchard', 'Paper Moons']) {
      await app.queueTrack(title);
    }

    await expect(app.getButton('Balance: 2 credits')).toBeVisible();
    expect((await listRequests(app)).map(({status}) => status)).toEqual([
      'pending',
      'pending',
      'pending',
    ]);
  });

  test('a purchase returns to the sheet of the chosen track', async ({app}) => {
    await app.getQueueButton('Saltwater').click();

    await buyFiveCredits(app);

    await expect(app.page.getByRole('dialog')).toContainText('Saltwater');
    await expect(app.getButton('Confirm')).toBeEnabled();
  });

  test('cancelling the payment leaves the balance at 0', async ({app}) => {
    await app.getQueueButton('Saltwater').click();
    await openPaymentSheet(app);

    await app.getButton('Cancel').click();

    await expect(app.getText('Purchase cancelled')).toBeVisible();
    expect((await app.getMe()).creditBalance).toBe(0);
  });
});

test('a payment whose response was lost is credited once after a restart', async ({
  app,
}) => {
  app.allowConsoleMessage(/ERR_FAILED.*\/purchases/);
  await app.register();
  await app.openTab('Profile');
  await app.getButton('Buy credits').click();
  await app.page.route(
    url => url.pathname === '/purchases',
    async route => {
      await route.fetch();
      await route.abort();
    },
  );
  await buyFiveCredits(app);
  await expect(app.getText('Paid, but not added yet')).toBeVisible();
  await app.page.unrouteAll();

  const resendResponse = app.page.waitForResponse(
    response => response.request().method() === 'POST',
  );
  await app.page.reload();

  expect((await resendResponse).status()).toBe(201);
  expect(await app.api.send('GET', '/me/purchases')).toMatchObject({
    items: [{credits: 5}],
  });
  expect((await app.getMe()).creditBalance).toBe(5);
});

test('2 minutes without heartbeats take the venue offline and refund its pending request', async ({
  app,
  createVenue,
}) => {
  test.setTimeout(test.info().timeout + HEARTBEAT_EXPIRY_TIMEOUT_MS);
  const venue = await createVenue({mode: 'paid'});
  await app.register();
  await app.grantCredits();
  await app.checkIn(venue);
  await app.queueTrackFromLive('Saltwater');
  await expect(app.getButton('Balance: 4 credits')).toBeVisible();

  venue.stopHeartbeats();

  await expect(
    app.page.getByRole('heading', {name: `${venue.name} went offline`}),
  ).toBeVisible({timeout: HEARTBEAT_EXPIRY_TIMEOUT_MS});
  await expect(app.getText('1 credit refunded').first()).toBeVisible();
  expect(await listRequests(app)).toMatchObject([
    {status: 'rejected', rejectReason: 'venue offline', refunded: true},
  ]);
  await app.openTab('Profile');
  await expect(app.getText('5 credits').first()).toBeVisible();
});
