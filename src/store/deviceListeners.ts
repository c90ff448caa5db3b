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
    const unsubscribeConnectivity = connectivity.subscribe(isOnline => {
      const wasOnline = !selectIsOffline(getState());
      if (isOnline !== wasOnline) {
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? queryActions.onOnline() : queryActions.onOffline());
      }
    });

    const appStateSubscription = AppState.addEventListener('change', status => {
      // iOS reports `inactive` under a system dialog, while the app is still visible.
      const isForeground = status !== 'background';
      if (isForeground === selectIsForeground(getState())) {
        return;
      }
      dispatch(foregroundChanged(isForeground));
      if (isForeground) {
        connectivity.refresh();
        dispatch(queryActions.onFocus());
      } else {
        dispatch(queryActions.onFocusLost());
      }
    });

    return () => {
      unsubscribeConnectivity();
      appStateSubscription.remove();
    };
  });
}
