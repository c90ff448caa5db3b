import type {Services} from '../../src/services';
import {previewAuthBrowser} from './authBrowser';
import {createPreviewConnectivity, previewHttpAdapter} from './network';
import {previewSettings} from './settings';

const {apiUrl} = previewSettings.get();

export const previewServices: Services = {
  apiUrl,
  authBrowser: previewAuthBrowser,
  connectivity: createPreviewConnectivity(apiUrl),
  crashReporter: {
    recordError: (error, context) =>
      console.info(`Crash report (${context}):`, error),
  },
  httpAdapter: previewHttpAdapter,
};
