import {skipToken} from '@reduxjs/toolkit/query';

import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {useDebouncedValue} from '../../utils/useDebouncedValue';
import {useGetPlacesQuery} from './discoverApi';

export type PlaceSearch = ReturnType<typeof usePlaceSearch>;

type PlaceSearchStatus = 'offline' | 'idle' | 'loading' | 'failed' | 'ready';

export function usePlaceSearch(text: string) {
  const isOffline = useAppSelector(selectIsOffline);
  const query = text.trim();
  const sentQuery = useDebouncedValue(query);
  const {currentData, data, error, isError, refetch} = useGetPlacesQuery(
    sentQuery && !isOffline ? sentQuery : skipToken,
  );

  function getStatus(): PlaceSearchStatus {
    if (isOffline) {
      return 'offline';
    }
    if (!query) {
      return 'idle';
    }
    if (query === sentQuery && isError) {
      return 'failed';
    }
    return query === sentQuery && currentData ? 'ready' : 'loading';
  }

  return {
    query,
    status: getStatus(),
    /** While loading, the suggestions for the previous query. */
    places: (sentQuery && data) || [],
    error,
    retry: () => void refetch(),
  };
}
