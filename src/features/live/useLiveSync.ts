import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect} from 'react';

import {selectIsOnlineInForeground} from '../../store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectToken} from '../auth/sessionSlice';
import {selectHasOpenRequests} from './activitySlice';
import {liveApi} from './liveApi';
import {startLiveSync} from './liveSync';
import {selectCheckIn} from './selectors';

const REQUEST_POLLING_INTERVAL_MS = 30_000;

/** Runs the app's one venue connection while checked in, online and in the foreground. */
export function useLiveSync(): void {
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const checkInId = useAppSelector(state => selectCheckIn(state)?.id);
  const venueId = useAppSelector(state => selectCheckIn(state)?.venueId);
  const hasOpenRequests = useAppSelector(selectHasOpenRequests);
  const isActive = useAppSelector(selectIsOnlineInForeground);

  // Keeps the snapshot cached while the sync is stopped. The sync does the refetching.
  liveApi.endpoints.getLive.useQuerySubscription(venueId ?? skipToken, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });

  // Requests stay queued after a check-in ends, when no socket reports their outcome.
  const isPolling = isActive && hasOpenRequests && venueId === undefined;
  liveApi.endpoints.getRecentRequests.useQuerySubscription(undefined, {
    pollingInterval: isPolling ? REQUEST_POLLING_INTERVAL_MS : 0,
  });

  useEffect(() => {
    if (isActive && checkInId && venueId && token) {
      return dispatch(startLiveSync(venueId, token));
    }
  }, [checkInId, dispatch, isActive, token, venueId]);
}
