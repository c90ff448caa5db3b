import {createSelector} from '@reduxjs/toolkit';
import {skipToken} from '@reduxjs/toolkit/query';

import type {LiveSnapshot, Me} from '../../api/types';
import type {RootState} from '../../store';
import {selectIsOffline} from '../../store/deviceSlice';
import {profileApi} from '../profile/profileApi';
import {selectClockSample, selectConnectionStatus} from './connectionSlice';
import {liveApi} from './liveApi';

const selectMeResult = profileApi.endpoints.getMe.select();

export function selectCheckIn(state: RootState): Me['checkIn'] {
  return selectMeResult(state).data?.checkIn ?? null;
}

const selectLiveResultSelector = createSelector(
  (state: RootState) => selectCheckIn(state)?.venueId,
  venueId => liveApi.endpoints.getLive.select(venueId ?? skipToken),
);

export function selectSnapshot(state: RootState): LiveSnapshot | undefined {
  return selectLiveResultSelector(state)(state).data;
}

/** The error of the last fetch, or undefined while another one is running. */
export function selectSnapshotError(state: RootState): unknown {
  const {isError, error} = selectLiveResultSelector(state)(state);
  return isError ? error : undefined;
}

export function selectIsStale(state: RootState): boolean {
  return (
    selectIsOffline(state) || selectConnectionStatus(state) === 'interrupted'
  );
}

/** The latest server time that the app knows of, from the stored snapshot after a cold start. */
export function selectLastContactMs(state: RootState): number {
  const clockSample = selectClockSample(state);
  if (clockSample) {
    return clockSample.serverTimeMs;
  }
  const snapshot = selectSnapshot(state);
  if (!snapshot) {
    return 0;
  }
  const {serverTime, nowPlaying} = snapshot;
  return Math.max(
    Date.parse(serverTime),
    Date.parse(nowPlaying?.startedAt ?? serverTime),
  );
}
