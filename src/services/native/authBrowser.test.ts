import {waitFor} from '@testing-library/react-native';
import {
  openAuthSessionAsync,
  type WebBrowserAuthSessionResult,
} from 'expo-web-browser';
import {Linking} from 'react-native';

import {createNativeAuthBrowser} from './authBrowser';

jest.mock('expo-web-browser', () => ({openAuthSessionAsync: jest.fn()}));

const REDIRECT_URL = 'app.jukepin://auth/callback?code=a&state=b';

test.each([
  [{type: 'success', url: REDIRECT_URL}, REDIRECT_URL],
  [{type: 'cancel'}, null],
  [{type: 'dismiss'}, null],
])('maps the browser result %j to %p', async (result, expectedUrl) => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue(result as WebBrowserAuthSessionResult);

  const url = await createNativeAuthBrowser().openAuthSession('https://a.test');

  expect(url).toBe(expectedUrl);
});

test('reports the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(REDIRECT_URL);
  const listener = jest.fn();

  createNativeAuthBrowser().subscribeToLinks(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(REDIRECT_URL));
});

test('reports a link that arrives while the app runs', () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  const listener = jest.fn();
  createNativeAuthBrowser().subscribeToLinks(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({url: REDIRECT_URL});

  expect(listener).toHaveBeenCalledWith(REDIRECT_URL);
});
