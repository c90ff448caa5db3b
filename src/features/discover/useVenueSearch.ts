import {skipToken} from '@reduxjs/toolkit/query';
import {useMemo} from 'react';

import type {Venue} from '../../api/types';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {createVenueQuery, type Area} from './areas';
import {useGetVenuesQuery} from './discoverApi';
import {filterByName} from './nameSearch';
import {useRefreshOptions} from './useRefreshOptions';

/**
 * Filters `areaVenues` on each keystroke, then shows the server's matches at any
 * distance. Replies are cached by query, so a slow one cannot replace a newer one.
 */
export function useVenueSearch(text: string, area: Area, areaVenues: Venue[]) {
  const isOffline = useAppSelector(selectIsOffline);
  const query = text.trim();
  const sentQuery = useDebouncedValue(query);
  const {currentData, data, error} = useGetVenuesQuery(
    sentQuery && !isOffline
      ? {...createVenueQuery(area), q: sentQuery}
      : skipToken,
    useRefreshOptions(),
  );
  const isQuerySent = query === sentQuery;
  const isLocalOnly = isOffline || (isQuerySent && error !== undefined);
  const serverMatches = isQuerySent && !isLocalOnly ? currentData : undefined;

  const matches = useMemo(() => {
    if (!query) {
      return areaVenues;
    }
    // Earlier matches stay listed while a longer query is on its way.
    const knownVenues = isLocalOnly
      ? areaVenues
      : [...(data ?? []), ...areaVenues];
    const venuesById = new Map(knownVenues.map(venue => [venue.id, venue]));
    return serverMatches ?? filterByName([...venuesById.values()], query);
  }, [areaVenues, data, isLocalOnly, query, serverMatches]);

  return {
    query,
    /** All of `areaVenues` while `query` is empty. */
    matches,
    isPending: query !== '' && !isLocalOnly && !serverMatches,
    isLocalOnly,
  };
}
