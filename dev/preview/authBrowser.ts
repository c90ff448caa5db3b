import type {AuthBrowser} from '../../src/services/authBrowser';

// The hosted pages forbid framing, so they replace the whole page. The app then
// starts again at the redirect URI, as it does on a phone after process death.
const topWindow = window.parent;

export const previewAuthBrowser: AuthBrowser = {
  redirectUri: `${topWindow.location.origin}/`,

  openAuthSession(url) {
    topWindow.location.assign(url);
    return new Promise(resolve => {
      // Fires when Back restores this page from the browser's cache.
      window.addEventListener('pageshow', () => resolve(null), {once: true});
    });
  },

  subscribeToLinks(listener) {
    const launchUrl = topWindow.location.href;
    topWindow.history.replaceState(null, '', '/');
    listener(launchUrl);
    return () => {};
  },

  async openPage(url) {
    window.open(url, '_blank', 'noopener');
  },
};
