import {Appearance} from 'react-native';

type Listener = Parameters<typeof Appearance.addChangeListener>[0];

/**
 * react-native-web's `useColorScheme` subscribes again on every render. The first listener's
 * render thus removes the later ones before the browser calls them, and leaves part of the
 * screen in the previous theme. This calls every listener before React renders.
 */
export function batchColorSchemeChanges(): void {
  const listeners = new Set<Listener>();
  // Chromium drops the change event of a query whose `matches` was read first, as the library's is.
  matchMedia('(prefers-color-scheme: dark)').addEventListener(
    'change',
    event => {
      const colorScheme = event.matches ? 'dark' : 'light';
      [...listeners].forEach(listener => listener({colorScheme}));
    },
  );
  Appearance.addChangeListener = listener => {
    listeners.add(listener);
    return {remove: () => void listeners.delete(listener)};
  };
}
