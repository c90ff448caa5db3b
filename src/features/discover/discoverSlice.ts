import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Place, Venue} from '../../api/types';

export type DiscoverTab = 'map' | 'list';
type CachedVenueList = {venues: Venue[]; loadedAtMs: number};

type DiscoverState = {
  tab: DiscoverTab;
  lastPlace: Place | null;
  cachedList: CachedVenueList | null;
  isLocationPromptDismissed: boolean;
};

const initialState: DiscoverState = {
  tab: 'list',
  lastPlace: null,
  cachedList: null,
  isLocationPromptDismissed: false,
};

/** Persisted, so it must never hold the patron's position. */
export const discoverSlice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    tabSelected(discover, action: PayloadAction<DiscoverTab>) {
      discover.tab = action.payload;
    },
    placeSelected(discover, action: PayloadAction<Place>) {
      discover.lastPlace = action.payload;
    },
    venueListLoaded(discover, action: PayloadAction<CachedVenueList>) {
      discover.cachedList = action.payload;
    },
    locationPromptDismissed(discover) {
      discover.isLocationPromptDismissed = true;
    },
  },
  selectors: {
    selectTab: discover => discover.tab,
    selectLastPlace: discover => discover.lastPlace,
    selectCachedList: discover => discover.cachedList,
    selectCachedVenue: (discover, venueId: string) =>
      discover.cachedList?.venues.find(venue => venue.id === venueId),
    selectIsLocationPromptDismissed: discover =>
      discover.isLocationPromptDismissed,
  },
});

export const {
  locationPromptDismissed,
  placeSelected,
  tabSelected,
  venueListLoaded,
} = discoverSlice.actions;
export const {
  selectCachedList,
  selectCachedVenue,
  selectIsLocationPromptDismissed,
  selectLastPlace,
  selectTab,
} = discoverSlice.selectors;
