import {test} from './support/fixtures';

test('signed out', async ({app, page, recorder}) => {
  await app.open();
  await recorder.capture('welcome/default', 'Pick the next song');

  await app.setPreviewSettings({isOnline: false});
  await recorder.capture('welcome/offline', 'You’re offline');
  await app.setPreviewSettings({isOnline: true});

  // Status 204 keeps the app's page, as a phone does behind its browser sheet.
  await page.route(/\/auth\/sign-in/, route => route.fulfill({status: 204}));
  await app.getButton('Sign in').click();
  await recorder.capture(
    'welcome/browser-open',
    page.locator('[aria-busy=true]'),
  );

  await page.evaluate(() => window.dispatchEvent(new Event('pageshow')));
  await recorder.capture('welcome/cancelled', 'Sign-in cancelled');
});

test('signing in', async ({app, page, recorder, faults}) => {
  await app.open();
  await app.getButton('Register').click();
  await page.getByLabel('Display name').fill(app.displayName);
  await page.getByLabel('E-mail').fill(app.email);
  await page.getByLabel('Password').fill(app.password);
  await faults.delay(/^\/auth\/token/);
  await app.getButton('Create account').click();
  await recorder.capture('welcome/signing-in', 'Signing you in');

  await faults.fail(/^\/auth\/token/);
  await recorder.capture('welcome/failed', 'Couldn’t sign you in');
});

test('session expired', async ({app, page, recorder}) => {
  await app.register();
  await app.api.send('POST', '/auth/logout');
  await page.reload();
  await recorder.capture('welcome/session-expired', 'Your session expired');
});
