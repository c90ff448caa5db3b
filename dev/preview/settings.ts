import {useSyncExternalStore} from 'react';

export type LocationPermission =
  'prompt' | 'granted' | 'approximate' | 'denied' | 'servicesOff' | 'timeout';

/** The state of the simulated phone, which the stand-ins read. */
export type PreviewSettings = {
  /** Read once, at start. */
  apiUrl: string;
  /** The system's text size. Read once, at start. */
  fontScale: number;
  latitude: number;
  longitude: number;
  accuracyM: number;
  locationPermission: LocationPermission;
  isOnline: boolean;
  isMapAvailable: boolean;
  isStoreAvailable: boolean;
};

type SettingsStore = {
  get(): PreviewSettings;
  set(changes: Partial<PreviewSettings>): void;
  subscribe(listener: () => void): () => void;
};

declare global {
  interface Window {
    /** The handle through which browser tests change the settings. */
    jukepinPreview: SettingsStore;
  }
}

const STORAGE_KEY = 'jukepin-preview-settings';

// metro.config.js derives these variables from API_PORT, SEED_LATITUDE and SEED_LONGITUDE.
export const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT || 8000}`,
  fontScale: 1,
  latitude: Number(process.env.EXPO_PUBLIC_SEED_LATITUDE || 51.451),
  longitude: Number(process.env.EXPO_PUBLIC_SEED_LONGITUDE || -2.595),
  accuracyM: 15,
  locationPermission: 'prompt',
  isOnline: true,
  isMapAvailable: true,
  isStoreAvailable: true,
};

export const isInsideFrame = window.parent !== window;

/** The framed phone shares the store of the page that holds the controls. */
export const previewSettings = isInsideFrame
  ? window.parent.jukepinPreview
  : createSettingsStore();
window.jukepinPreview = previewSettings;

export function usePreviewSettings(): PreviewSettings {
  return useSyncExternalStore(previewSettings.subscribe, previewSettings.get);
}

function createSettingsStore(): SettingsStore {
  const listeners = new Set<() => void>();
  // Session storage carries the settings across reloads and the sign-in redirect.
  let settings: PreviewSettings = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}'),
  };

  const store: SettingsStore = {
    get: () => settings,
    set(changes) {
      settings = {...settings, ...changes};
      sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
  store.set(takeSettingsFromUrl());
  return store;
}

/** Removes the `settings` parameter that it reads, so that a reload does not undo later changes. */
function takeSettingsFromUrl(): Partial<PreviewSettings> {
  const url = new URL(location.href);
  const settings = JSON.parse(url.searchParams.get('settings') ?? '{}');
  url.searchParams.delete('settings');
  history.replaceState(null, '', url);
  return settings;
}
