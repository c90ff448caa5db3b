import {setupListeners} from '@reduxjs/toolkit/query';
import {AppState} from 'react-native';

import type {Connectivity} from '../services/connectivity';
import type {AppStore} from '.';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsForeground,
  selectIsOffline,
} from './deviceSlice';

/** Feeds connectivity and foreground changes to the store. Returns the unsubscribe function. */
export function startDeviceListeners(
  {dispatch, getState}: AppStore,
  connectivity: Connectivity,
): () => void {
  return setupListeners(dispatch, (_dispatch, queryActions) => {
    function handleConnectivity(isOnline: boolean): void {
      const wasOnline = !selectIsOffline(getState());
      if (isOnline !== wasOnline) {
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? queryActions.onOnline() : queryActions.onOffline());
      }
    }

    // The subscription polls, so it lasts only while the app is in the foreground.
    let unsubscribeConnectivity = connectivity.subscribe(handleConnectivity);

    const appStateSubscription = AppState.addEventListener('change', status => {
      // iOS reports `inactive` under a system dialog, while the app is still visible.
      const isForeground = status !== 'background';
      if (isForeground === selectIsForeground(getState())) {
        return;
      }
      dispatch(foregroundChanged(isForeground));
      if (isForeground) {
        unsubscribeConnectivity = connectivity.subscribe(handleConnectivity);
        // iOS reports no network change to an app in the background.
        connectivity.refresh();
        dispatch(queryActions.onFocus());
      } else {
        unsubscribeConnectivity();
        dispatch(queryActions.onFocusLost());
      }
    });

    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  });
}
