import {expect, test} from './support/fixtures';

test('a new patron sees an empty Discover and a balance of 0', async ({
  app,
}) => {
  await app.register();
  await expect(app.getText('No venues near you yet.')).toBeVisible();

  await app.openTab('Profile');

  await expect(app.getText('Robin Ashby')).toBeVisible();
  await expect(app.getText('0 credits')).toBeVisible();
});
