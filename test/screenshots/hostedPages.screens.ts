import {getApiUrl} from '../e2e/support/addresses';
import {waitForMail} from '../e2e/support/inbox';
import {test} from './support/fixtures';

const SIGN_IN_ATTEMPT_LIMIT = 10;

test('register and sign in', async ({app, page, recorder}) => {
  await app.open();
  await app.getButton('Register').click();
  await recorder.capture('hosted/register', 'Create your account');

  await page.getByLabel('Display name').fill('R');
  await page.getByLabel('E-mail').fill('robin@example');
  await page.getByLabel('Password').fill('short');
  await page
    .locator('form')
    .evaluate(form => form.setAttribute('novalidate', ''));
  await app.getButton('Create account').click();
  await recorder.capture('hosted/field-errors', page.locator('[aria-invalid]'));

  async function submitWrongPassword() {
    await page.getByLabel('E-mail').fill('robin@example.com');
    await page.getByLabel('Password').fill('wrong password');
    await app.getButton('Sign in').click();
    await page.waitForLoadState();
  }
  await page.getByRole('link', {name: 'Sign in'}).click();
  await recorder.capture('hosted/sign-in', 'Welcome back');
  await submitWrongPassword();
  await recorder.capture('hosted/wrong-password', page.getByRole('alert'));
  for (let attempt = 0; attempt < SIGN_IN_ATTEMPT_LIMIT; attempt++) {
    await submitWrongPassword();
  }
  await recorder.capture('hosted/rate-limited', 'Too many');

  await page.goto(`${getApiUrl()}/auth/sign-in`);
  await recorder.capture('hosted/invalid-link', 'This link doesn’t work');
  await page.goto(`${getApiUrl()}/privacy`);
  await recorder.capture('hosted/privacy', 'Privacy');
});

test('password reset and deletion', async ({app, page, recorder}) => {
  await app.register();
  await app.grantCredits();
  await page.goto(`${getApiUrl()}/auth/password-reset`);
  await recorder.capture('hosted/reset-request', 'Reset your password');

  await page.getByLabel('E-mail').fill(app.email);
  await app.getButton('Send code').click();
  await recorder.capture('hosted/reset-code', 'Check your e-mail');

  const mail = await waitForMail(app.email);
  await page.getByLabel('8-digit code').fill(mail.text.match(/\d{8}/)![0]);
  await app.getButton('Continue').click();
  await recorder.capture('hosted/reset-password', 'Set a new password');

  await page.getByLabel('New password').fill(app.password);
  await app.getButton('Save password').click();
  await recorder.capture('hosted/reset-done', 'Password changed');

  await page.goto(`${getApiUrl()}/auth/delete-account`);
  await recorder.capture('hosted/delete-sign-in', 'Delete your account');

  await page.getByLabel('E-mail').fill(app.email);
  await page.getByLabel('Password').fill(app.password);
  await app.getButton('Continue').click();
  await recorder.capture('hosted/delete-confirm', 'Delete for good?');

  await app.getButton('Delete my account').click();
  await recorder.capture('hosted/delete-done', 'Account deleted');
});
