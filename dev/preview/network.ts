import {type AxiosAdapter, AxiosError, getAdapter} from 'axios';

import type {Connectivity} from '../../src/services/connectivity';
import {createNativeConnectivity} from '../../src/services/native/connectivity';
import {previewSettings} from './settings';

export const previewHttpAdapter: AxiosAdapter = async config => {
  if (!previewSettings.get().isOnline) {
    throw new AxiosError('isOnline is false', AxiosError.ERR_NETWORK, config);
  }
  return getAdapter('xhr')(config);
};

/** Online while the connectivity control is on and the API answers. */
export function createPreviewConnectivity(apiUrl: string): Connectivity {
  const reachability = createNativeConnectivity(apiUrl);

  return {
    subscribe(listener) {
      let isReachable = true;
      const emitState = () =>
        listener(isReachable && previewSettings.get().isOnline);
      const unsubscribeSettings = previewSettings.subscribe(emitState);
      const unsubscribeReachability = reachability.subscribe(isOnline => {
        isReachable = isOnline;
        emitState();
      });
      emitState();

      return () => {
        unsubscribeSettings();
        unsubscribeReachability();
      };
    },
    refresh: reachability.refresh,
  };
}
