import type {Services} from '../../src/services';
import {previewAuthBrowser} from './authBrowser';
import {previewBilling} from './billing/previewBilling';
import {previewLocation} from './location';
import {PreviewMapView} from './map/PreviewMapView';
import {createPreviewConnectivity, previewHttpAdapter} from './network';
import {previewSettings} from './settings';
import {createPreviewSocket} from './socket';

const {apiUrl} = previewSettings.get();

export const previewServices: Services = {
  apiUrl,
  authBrowser: previewAuthBrowser,
  billing: previewBilling,
  connectivity: createPreviewConnectivity(apiUrl),
  crashReporter: {
    recordError: (error, context) =>
      console.info(`Crash report (${context}):`, error),
  },
  createSocket: createPreviewSocket,
  httpAdapter: previewHttpAdapter,
  location: previewLocation,
  MapView: PreviewMapView,
};
