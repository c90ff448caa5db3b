import type {LocationService} from '../../src/services/location';
import {previewSettings} from './settings';

const APPROXIMATE_ACCURACY_M = 2_000;
/** Long enough to see the locating state, and shorter than a phone's wait. */
const TIMEOUT_DELAY_MS = 1_500;

function grantPermission() {
  previewSettings.set({locationPermission: 'granted'});
}

/** Reports the controls' position. Its dialog and Settings always grant access. */
export const previewLocation: LocationService = {
  async hasRequestedPermission() {
    return previewSettings.get().locationPermission !== 'prompt';
  },

  async requestPermission() {
    if (previewSettings.get().locationPermission === 'prompt') {
      grantPermission();
    }
  },

  async getPosition() {
    const {latitude, longitude, accuracyM, locationPermission} =
      previewSettings.get();
    const coordinates = {lat: latitude, lng: longitude};
    switch (locationPermission) {
      case 'granted':
        return {position: {...coordinates, accuracyM}};
      case 'approximate':
        return {position: {...coordinates, accuracyM: APPROXIMATE_ACCURACY_M}};
      case 'prompt':
        return {failure: 'denied'};
      case 'timeout':
        await new Promise(resolve => setTimeout(resolve, TIMEOUT_DELAY_MS));
        return {failure: 'timeout'};
      default:
        return {failure: locationPermission};
    }
  },

  async openSettings() {
    grantPermission();
  },
};
