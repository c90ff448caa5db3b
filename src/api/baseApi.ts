import {createAction} from '@reduxjs/toolkit';
import {type CombinedState, createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';

const TAG_TYPES = [
  'Genres',
  'Live',
  'Me',
  'Purchases',
  'Requests',
  'Tracks',
  'Venue',
  'Venues',
] as const;

type ApiState = CombinedState<
  Record<never, never>,
  (typeof TAG_TYPES)[number],
  'api'
>;

export const apiCacheRestored = createAction<ApiState>('apiCacheRestored');

/** Each feature adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  reducerPath: 'api',
  baseQuery,
  tagTypes: TAG_TYPES,
  // The default holds every invalidation until no request at all is running.
  invalidationBehavior: 'immediately',
  refetchOnFocus: true,
  refetchOnReconnect: true,
  extractRehydrationInfo: action =>
    apiCacheRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
