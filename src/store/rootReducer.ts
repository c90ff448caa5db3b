import {combineSlices, type UnknownAction} from '@reduxjs/toolkit';

import {baseApi} from '../api/baseApi';
import {sessionSlice, signedOut} from '../features/auth/sessionSlice';
import {signInSlice} from '../features/auth/signInSlice';
import {queueAttemptsSlice} from '../features/browse/queueAttemptsSlice';
import {activitySlice} from '../features/live/activitySlice';
import {connectionSlice} from '../features/live/connectionSlice';
import {discoverSlice} from '../features/discover/discoverSlice';
import {locationSlice} from '../features/discover/locationSlice';
import {deliveriesSlice} from '../features/credits/deliveriesSlice';
import {deviceSlice} from './deviceSlice';

const combinedReducer = combineSlices(
  activitySlice,
  baseApi,
  connectionSlice,
  deliveriesSlice,
  deviceSlice,
  discoverSlice,
  locationSlice,
  queueAttemptsSlice,
  sessionSlice,
  signInSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: Partial<RootState> | undefined,
  action: UnknownAction,
): RootState {
  // The next patron on this phone must see nothing of the previous one.
  const retainedState = signedOut.match(action)
    ? {device: state?.device}
    : state;
  return combinedReducer(retainedState, action);
}
