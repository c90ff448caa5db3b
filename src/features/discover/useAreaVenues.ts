import {skipToken} from '@reduxjs/toolkit/query';
import {useEffect, useMemo, useState} from 'react';

import {isApiError} from '../../api/errors';
import type {Venue} from '../../api/types';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {createVenueQuery, isInArea, type Area} from './areas';
import {useGetVenuesQuery} from './discoverApi';
import {selectCachedList, venueListLoaded} from './discoverSlice';
import {useRefreshOptions} from './useRefreshOptions';

const NO_VENUES: Venue[] = [];

/** The venues of `area`, or the cached list when they cannot be loaded. */
export function useAreaVenues(area: Area, isLocating: boolean) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const cachedList = useAppSelector(selectCachedList);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const query = useGetVenuesQuery(
    isLocating ? skipToken : createVenueQuery(area),
    useRefreshOptions(),
  );
  const {currentData, data, error, fulfilledTimeStamp} = query;

  useEffect(() => {
    // Panning across an empty area must not erase the list kept for offline use.
    if (currentData?.length && fulfilledTimeStamp) {
      dispatch(
        venueListLoaded({venues: currentData, loadedAtMs: fulfilledTimeStamp}),
      );
    }
  }, [dispatch, currentData, fulfilledTimeStamp]);

  // While another area loads, the previous reply supplies the venues they share.
  const loadedVenues = useMemo(() => {
    const sharedVenues = data?.filter(venue => isInArea(area, venue));
    return currentData ?? (sharedVenues?.length ? sharedVenues : undefined);
  }, [area, currentData, data]);

  // `error` outlives the start of a retry, so the stale marker does not flicker.
  const isUnreachable = isOffline || error !== undefined;
  const staleList = isUnreachable ? cachedList : null;

  function getStatus(): 'loading' | 'ready' | 'failed' {
    if (isUnreachable) {
      return staleList ? 'ready' : 'failed';
    }
    return loadedVenues ? 'ready' : 'loading';
  }

  return {
    status: getStatus(),
    venues: (isUnreachable ? staleList?.venues : loadedVenues) ?? NO_VENUES,
    /** Set while `venues` is the cached list. */
    staleSinceMs: staleList?.loadedAtMs ?? null,
    // The failure of an offline request remains until the reload has finished.
    isOffline: isOffline || (isApiError(error) && error.kind === 'network'),
    error,
    isRefreshing,
    async refresh() {
      if (!query.isUninitialized) {
        setIsRefreshing(true);
        await query.refetch();
        setIsRefreshing(false);
      }
    },
  };
}
