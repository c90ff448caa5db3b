import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';

import type {
  DevicePosition,
  LocationFailure,
  PositionResult,
} from '../../services/location';
import type {AppThunk} from '../../store';

type LocationStatus = 'unrequested' | 'locating' | 'located' | LocationFailure;

type LocationState = {status: LocationStatus; position: DevicePosition | null};

const initialState: LocationState = {status: 'locating', position: null};

/** Low accuracy answers quickly indoors and is enough for showing distances. */
const BROWSING_OPTIONS = {
  highAccuracy: false,
  timeoutMs: 8_000,
  maximumAgeMs: 15_000,
};

/** Held in memory only. */
export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    permissionFoundUnrequested(location) {
      location.status = 'unrequested';
    },
    locatingStarted(location) {
      location.status = 'locating';
    },
    positionRead(location, {payload}: PayloadAction<PositionResult>) {
      if (payload.position) {
        location.status = 'located';
        // A cached fix repeats, and must not render the list and the map again.
        if (!shallowEqual(location.position, payload.position)) {
          location.position = payload.position;
        }
      } else if (payload.failure !== 'timeout' || !location.position) {
        // One missed fix keeps the previous position; a refusal discards it.
        location.status = payload.failure;
        location.position = null;
      }
    },
  },
  selectors: {
    selectLocationStatus: location => location.status,
    selectPosition: location => location.position,
  },
});

const {locatingStarted, permissionFoundUnrequested} = locationSlice.actions;
export const {positionRead} = locationSlice.actions;
export const {selectLocationStatus, selectPosition} = locationSlice.selectors;

/** Reads the position, unless that would show the system's dialog unexplained. */
export function refreshPosition(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {location}) => {
    if (await location.hasRequestedPermission()) {
      dispatch(positionRead(await location.getPosition(BROWSING_OPTIONS)));
    } else {
      dispatch(permissionFoundUnrequested());
    }
  };
}

export function requestPosition(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {location}) => {
    await location.requestPermission();
    dispatch(locatingStarted());
    await dispatch(refreshPosition());
  };
}
