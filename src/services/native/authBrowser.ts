import {openAuthSessionAsync, openBrowserAsync} from 'expo-web-browser';
import {Linking} from 'react-native';

import type {AuthBrowser} from '../authBrowser';

const REDIRECT_URI = 'app.jukepin://auth/callback';

export function createNativeAuthBrowser(): AuthBrowser {
  return {
    redirectUri: REDIRECT_URI,

    async openAuthSession(url) {
      const result = await openAuthSessionAsync(url, REDIRECT_URI, {
        // iOS: shares no cookies with Safari, so it needs no consent dialog.
        preferEphemeralSession: true,
        // Android: keeps the page open while the patron reads a reset code in a mail app.
        createTask: false,
      });
      return result.type === 'success' ? result.url : null;
    },

    subscribeToLinks(listener) {
      let isSubscribed = true;
      Linking.getInitialURL().then(url => {
        if (url !== null && isSubscribed) {
          listener(url);
        }
      });
      const subscription = Linking.addEventListener('url', event =>
        listener(event.url),
      );
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    async openPage(url) {
      await openBrowserAsync(url);
    },
  };
}
