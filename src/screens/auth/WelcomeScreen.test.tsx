import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createHash} from 'node:crypto';
import {AccessibilityInfo} from 'react-native';

import {errorResponse, pendingResponse} from '../../../test/fakes/FakeApi';
import {FakeAuthBrowser} from '../../../test/fakes/FakeAuthBrowser';
import {findTab} from '../../../test/interactions';
import {renderApp, restartApp} from '../../../test/renderApp';

const TOKEN_ROUTE = 'POST /auth/token';
const routes = {[TOKEN_ROUTE]: {token: 'new-token'}};

async function openHostedPage(buttonName = 'Sign in') {
  const {api, services} = await renderApp({isSignedIn: false, routes});
  const {authBrowser} = services;
  fireEvent.press(screen.getByRole('button', {name: buttonName}));
  await waitFor(() => expect(authBrowser.openedUrls).toHaveLength(1));
  return {api, authBrowser, url: new URL(authBrowser.openedUrls[0])};
}

function closeBrowser(authBrowser: FakeAuthBrowser, url: string | null) {
  return act(async () => authBrowser.closeAuthSession(url));
}

test.each([
  ['Register', 'https://api.jukepin.test/auth/register'],
  ['Sign in', 'https://api.jukepin.test/auth/sign-in'],
])('%s opens %s', async (buttonName, expectedPage) => {
  const {url} = await openHostedPage(buttonName);

  expect(url.origin + url.pathname).toBe(expectedPage);
  expect(url.searchParams.get('redirect_uri')).toBe(
    'app.jukepin://auth/callback',
  );
});

test('exchanges the code with the verifier of the challenge', async () => {
  const {api, authBrowser, url} = await openHostedPage();

  await closeBrowser(authBrowser, authBrowser.buildRedirectUrl('code-7'));

  const body = api.getRequests(TOKEN_ROUTE)[0].body as Record<string, string>;
  expect(body.code).toBe('code-7');
  expect(
    createHash('sha256').update(body.codeVerifier).digest('base64url'),
  ).toBe(url.searchParams.get('code_challenge'));
});

test('loads the profile with the new token after sign-in', async () => {
  const {api, authBrowser} = await openHostedPage();

  await closeBrowser(authBrowser, authBrowser.buildRedirectUrl());

  expect(await findTab('Profile')).toBeOnTheScreen();
  expect(api.getRequests('GET /me')[0].headers.authorization).toBe(
    'Bearer new-token',
  );
});

test('shows progress while the code is exchanged', async () => {
  const {api, authBrowser} = await openHostedPage();
  api.on(TOKEN_ROUTE, pendingResponse);

  await closeBrowser(authBrowser, authBrowser.buildRedirectUrl());

  expect(screen.getByRole('button', {name: 'Signing you in…'})).toBeBusy();
});

test('says that sign-in was cancelled when the browser closes', async () => {
  const {authBrowser} = await openHostedPage();

  await closeBrowser(authBrowser, null);

  expect(screen.getByText('Sign-in cancelled')).toBeOnTheScreen();
});

test('shows the message of a refused exchange', async () => {
  const {api, authBrowser} = await openHostedPage();
  api.on(TOKEN_ROUTE, errorResponse(400, 'refused', 'The code has expired.'));

  await closeBrowser(authBrowser, authBrowser.buildRedirectUrl());

  expect(screen.getByText('The code has expired.')).toBeOnTheScreen();
});

test('retries a failed registration exchange through the sign-in page', async () => {
  const {api, authBrowser} = await openHostedPage('Register');
  api.on(TOKEN_ROUTE, errorResponse(400, 'refused'));
  await closeBrowser(authBrowser, authBrowser.buildRedirectUrl());

  fireEvent.press(screen.getByRole('button', {name: 'Try again'}));

  await waitFor(() =>
    expect(authBrowser.openedUrls[1]).toContain('/auth/sign-in?'),
  );
});

test('explains a browser that cannot open', async () => {
  const {services} = await renderApp({isSignedIn: false});
  services.authBrowser.openAuthSession = () =>
    Promise.reject(new Error('No matching activity'));

  fireEvent.press(screen.getByRole('button', {name: 'Sign in'}));

  expect(await screen.findByText(/page didn’t open/)).toBeOnTheScreen();
});

test('ignores a redirect with another state', async () => {
  const {api, authBrowser} = await openHostedPage();

  await act(async () =>
    authBrowser.emitLink('app.jukepin://auth/callback?code=x&state=other'),
  );

  expect(api.getRequests(TOKEN_ROUTE)).toEqual([]);
});

test('exchanges once when the redirect arrives as a link and as a result', async () => {
  const {api, authBrowser} = await openHostedPage();
  const redirectUrl = authBrowser.buildRedirectUrl();

  await act(async () => {
    authBrowser.emitLink(redirectUrl);
    authBrowser.closeAuthSession(redirectUrl);
  });

  expect(api.getRequests(TOKEN_ROUTE)).toHaveLength(1);
});

test('signs in when the link arrives after the browser reported a dismissal', async () => {
  const {authBrowser} = await openHostedPage();
  await closeBrowser(authBrowser, null);

  await act(async () => authBrowser.emitLink(authBrowser.buildRedirectUrl()));

  expect(await findTab('Profile')).toBeOnTheScreen();
});

test('completes sign-in from the launch URL after process death', async () => {
  const {authBrowser} = await openHostedPage();

  await restartApp({
    routes,
    services: {
      authBrowser: new FakeAuthBrowser(authBrowser.buildRedirectUrl()),
    },
  });

  expect(await findTab('Profile')).toBeOnTheScreen();
});

test('disables both buttons while the device is offline', async () => {
  await renderApp({isSignedIn: false, isOffline: true});

  expect(screen.getByRole('button', {name: 'Register'})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
});

test('returns to Welcome with an explanation when the token is refused', async () => {
  await renderApp({routes: {'GET /me': errorResponse(401, 'invalid_token')}});

  expect(await screen.findByText('Your session expired')).toBeOnTheScreen();
});

test('speaks the explanation, since an alert role alone is silent on a phone', async () => {
  await renderApp({routes: {'GET /me': errorResponse(401, 'invalid_token')}});

  await screen.findByText('Your session expired');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('Your session expired'),
  );
});
