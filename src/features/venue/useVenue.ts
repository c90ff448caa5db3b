import {isApiError} from '../../api/errors';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {selectCachedVenue} from '../discover/discoverSlice';
import {useRefreshOptions} from '../discover/useRefreshOptions';
import {useGetVenueQuery} from './venueApi';

/** The venue's row from Discover stands in until its details have loaded. */
export function useVenue(venueId: string) {
  const isOffline = useAppSelector(selectIsOffline);
  const listedVenue = useAppSelector(state =>
    selectCachedVenue(state, venueId),
  );
  const {data, error, refetch} = useGetVenueQuery(venueId, useRefreshOptions());
  const detail = data?.id === venueId ? data : undefined;
  const isNotFound = isApiError(error) && error.status === 404;

  return {
    venue: isNotFound ? undefined : (detail ?? listedVenue),
    detail,
    isNotFound,
    isOffline,
    error,
    retry: () => void refetch(),
  };
}
