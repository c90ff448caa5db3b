import {useMemo} from 'react';

import {useAppSelector} from '../../store/hooks';
import {selectIsLocationPromptDismissed} from './discoverSlice';
import {useArea} from './useArea';
import {useAreaVenues} from './useAreaVenues';
import {useCurrentTime} from './useCurrentTime';
import {usePosition} from './usePosition';
import {useVenueSearch} from './useVenueSearch';
import {sortVenues} from './venueListItems';

export type Discover = ReturnType<typeof useDiscover>;

/** The state that Discover's map and list share. */
export function useDiscover(searchText: string) {
  const {position, locationStatus} = usePosition();
  const isPromptDismissed = useAppSelector(selectIsLocationPromptDismissed);
  const areaControls = useArea(position);
  const isLocating = locationStatus === 'locating';
  const areaVenues = useAreaVenues(areaControls.area, isLocating);
  const search = useVenueSearch(
    searchText,
    areaControls.area,
    areaVenues.venues,
  );
  const venues = useMemo(
    () => sortVenues(search.matches, position),
    [search.matches, position],
  );
  const nowMs = useCurrentTime();
  const isStale = areaVenues.staleSinceMs !== null;
  const summaryContext = useMemo(
    () => ({position, nowMs, isStale}),
    [position, nowMs, isStale],
  );

  return {
    ...areaControls,
    position,
    locationStatus,
    // A search is also an answer to the prompt.
    isLocationPromptVisible:
      locationStatus === 'unrequested' &&
      !isPromptDismissed &&
      !search.query &&
      areaControls.area.kind === 'anywhere',
    areaVenues,
    search,
    venues,
    summaryContext,
  };
}
