import {getApiUrl} from './support/addresses';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';

const ONLINE_PIN_COLOR = '#3D7BFF';
const OFFLINE_PIN_COLOR = '#69717F';

/** Sorted by position, because the list recycles its rows out of document order. */
function getListedNames(app: AppDriver): Promise<(string | undefined)[]> {
  return app
    .getButton(/, (Online|Offline), /)
    .evaluateAll(rows =>
      rows
        .sort(
          (left, right) =>
            left.getBoundingClientRect().top -
            right.getBoundingClientRect().top,
        )
        .map(row => row.ariaLabel?.split(', ')[0]),
    );
}

test('the map shows a blue pin for an online venue and a grey pin for an offline one', async ({
  app,
  createVenue,
}) => {
  await createVenue({name: 'Blue Door', distanceM: 100});
  await createVenue({name: 'Grey Goose', distanceM: 400, online: false});
  await app.register();

  await app.openTab('Map');

  await expect(
    app.getButton('Blue Door, online').locator('path'),
  ).toHaveAttribute('fill', ONLINE_PIN_COLOR);
  await expect(
    app.getButton('Grey Goose, offline').locator('path'),
  ).toHaveAttribute('fill', OFFLINE_PIN_COLOR);
});

test("a pin's card leads to its venue", async ({app, createVenue}) => {
  await createVenue({name: 'Blue Door', distanceM: 100});
  await app.register();
  await app.openTab('Map');

  await app.getButton('Blue Door, online').click();
  await app.getButton('View venue').click();

  await expect(
    app.getText('100 m away, close enough to check in'),
  ).toBeVisible();
});

test('Recenter undoes a drag of the map', async ({app, createVenue}) => {
  await createVenue({name: 'Blue Door', distanceM: 100});
  await app.register();
  await app.openTab('Map');
  const pin = app.getButton('Blue Door, online');
  await expect(pin).toBeVisible();

  await app.page
    .getByTestId('preview-map')
    .dragTo(app.page.getByTestId('preview-map'), {
      sourcePosition: {x: 370, y: 100},
      targetPosition: {x: 20, y: 100},
    });
  await expect(pin).toBeHidden();
  await app.getButton('Recenter map').click();

  await expect(pin).toBeVisible();
});

test('typing "harbour" lists only Harbour Lounge', async ({
  app,
  createVenue,
}) => {
  await createVenue({name: 'Harbour Lounge'});
  const otherVenue = await createVenue({name: 'Blue Door'});
  await app.register();
  await expect(app.getVenueRow(otherVenue)).toBeVisible();

  const searchResponse = app.page.waitForResponse(/q=harbour$/);
  await app.page.getByLabel('Search venues').pressSequentially('harbour');
  await searchResponse;

  await expect.poll(() => getListedNames(app)).toEqual(['Harbour Lounge']);
});

test('with location denied, a banner explains why the list is sorted by name', async ({
  app,
  createVenue,
}) => {
  // Without a position, the list holds the venues of every test.
  await createVenue({name: 'Aardvark Yard', distanceM: 100});
  await createVenue({name: 'Aardvark Arms', distanceM: 900, online: false});

  await app.register({locationPermission: 'denied'});

  await expect(app.page.getByRole('alert')).toContainText('Location is off');
  await expect
    .poll(async () => (await getListedNames(app)).slice(0, 2))
    .toEqual(['Aardvark Arms', 'Aardvark Yard']);
});

test('with location denied, a restart returns to the last searched place', async ({
  app,
}) => {
  await app.register({locationPermission: 'denied'});
  await app.page.getByLabel('Search area').fill('reykjavik');
  await app.getButton(/^Reykjavík, /).click();

  await app.page.reload();

  await expect(app.getText('No venues in Reykjavík yet.')).toBeVisible();
});

test('a permission granted in Settings takes effect', async ({
  app,
  createVenue,
}) => {
  await createVenue({name: 'Blue Door', distanceM: 100});
  await app.register({locationPermission: 'denied'});

  await app.getText('Open Settings').click();

  await expect(app.getButton(/^Blue Door, .*, 100 m$/)).toBeVisible();
});

test.describe('after an offline cold start', () => {
  test.beforeEach(async ({app, createVenue}) => {
    const venue = await createVenue({name: 'Blue Door'});
    await app.register();
    await expect(app.getVenueRow(venue)).toBeVisible();
    await app.setPreviewSettings({isOnline: false});
    await app.page.reload();
  });

  test('the cached list is marked stale', async ({app}) => {
    await expect(app.page.getByRole('alert')).toContainText(
      /List from .+ Check-in is paused/,
    );
    await expect.poll(() => getListedNames(app)).toEqual(['Blue Door']);
  });

  test('Check in is disabled until the connection returns', async ({app}) => {
    await app.getButton(/^Blue Door, /).click();
    await expect(app.getButton('Check in')).toBeDisabled();

    await app.setPreviewSettings({isOnline: true});

    await expect(app.getButton('Check in')).toBeEnabled();
  });
});

test('a network with no route to the server counts as offline', async ({
  app,
  createVenue,
}) => {
  app.allowConsoleMessage(/ERR_ADDRESS_UNREACHABLE/);
  const venue = await createVenue({name: 'Blue Door'});
  await app.register();
  await expect(app.getVenueRow(venue)).toBeVisible();

  await app.page.route(`${getApiUrl()}/**`, route =>
    route.abort('addressunreachable'),
  );
  await app.page.reload();

  await expect(app.page.getByRole('alert')).toContainText('You’re offline');
});
