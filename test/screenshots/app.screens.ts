import {test} from './support/fixtures';

test('splash', async ({app, page, recorder}) => {
  // The splash lasts until storage has answered.
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      value: {getItem: () => new Promise(() => {})},
    }),
  );
  await app.open();
  await recorder.capture('app/splash', page.locator('svg'));
});

test('error boundary', async ({app, recorder, faults}) => {
  app.allowConsoleMessage(/TypeError/);
  await faults.overrideFields(/^\/me$/, {displayName: null});
  await app.register();
  await app.openTab('Profile');
  await recorder.capture('app/error-boundary', 'The record skipped');
});

test('desktop preview', async ({app, page, recorder}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await app.open();
  await recorder.capture(
    'app/desktop-preview',
    page.frameLocator('iframe').getByText('Pick the next song'),
  );
});
