import {getApiUrl} from './support/addresses';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {waitForMail} from './support/inbox';

const NEW_PASSWORD = 'staple battery horse';

/** Resets the password of `email` from Welcome. Ends on the hosted sign-in page. */
async function resetPassword(app: AppDriver, email: string) {
  const {page} = app;
  await app.open();
  await app.getButton('Sign in').click();
  await page.getByRole('link', {name: 'Forgot password?'}).click();
  await expect(app.getButton('Send code')).toBeVisible();
  await page.getByLabel('E-mail').fill(email);
  await app.getButton('Send code').click();

  const [code] = (await waitForMail(email)).text.match(/\d{8}/)!;
  await page.getByLabel('8-digit code').fill(code);
  await app.getButton('Continue').click();
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await app.getButton('Save password').click();
  await expect(page.getByRole('status')).toContainText('Password changed');
}

test('signs in to the same account with a password reset by mail', async ({
  app,
  otherApp,
}) => {
  await app.register();
  app.allowHttpError(401, '');

  await resetPassword(otherApp, app.email);
  await otherApp.page.getByLabel('Password').fill(NEW_PASSWORD);
  await otherApp.getButton('Sign in').click();

  await otherApp.openTab('Profile');
  await expect(otherApp.getText(app.displayName)).toBeVisible();
});

test('refuses the old token after a password reset', async ({
  app,
  otherApp,
}) => {
  await app.register();
  app.allowHttpError(401, '');

  await resetPassword(otherApp, app.email);

  await expect(app.getMe()).rejects.toThrow('returned 401');
});

test('closes the open socket and returns that phone to Welcome after a password reset', async ({
  app,
  otherApp,
  createVenue,
}) => {
  const venue = await createVenue();
  await app.register();
  const socketOpening = app.page.waitForEvent('websocket', socket =>
    socket.url().endsWith('/events'),
  );
  await app.checkIn(venue);
  const socket = await socketOpening;
  expect(socket.isClosed()).toBe(false);
  app.allowHttpError(401, '');

  await resetPassword(otherApp, app.email);

  await expect.poll(() => socket.isClosed()).toBe(true);
  await expect(app.getText('Your session expired')).toBeVisible();
});

test("lets the hosted form redirect to the phone app's URL scheme", async ({
  app,
}) => {
  const {page} = app;
  const query = new URLSearchParams({
    redirect_uri: 'app.jukepin://auth/callback',
    state: 'state-1',
    code_challenge: 'c'.repeat(43),
  });
  await page.goto(`${getApiUrl()}/auth/register?${query}`);
  await page.getByLabel('Display name').fill(app.displayName);
  await page.getByLabel('E-mail').fill(app.email);
  await page.getByLabel('Password').fill(app.password);
  const redirect = page.waitForRequest(/^app\.jukepin:/);

  await app.getButton('Create account').click({noWaitAfter: true});

  expect((await redirect).url()).toMatch(
    /^app\.jukepin:\/\/auth\/callback\?code=[\w-]{43}&state=state-1$/,
  );
});
