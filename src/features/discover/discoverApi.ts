import {baseApi} from '../../api/baseApi';
import type {Place, Venue} from '../../api/types';

export type VenueQuery = {
  lat?: number;
  lng?: number;
  radiusM?: number;
  q?: string;
};

/** GET /venues returns at most this many venues. */
export const MAX_VENUE_COUNT = 200;

const discoverApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getVenues: build.query<Venue[], VenueQuery>({
      query: params => ({url: '/venues', params}),
      transformResponse: ({items}: {items: Venue[]}) => items,
      providesTags: ['Venues'],
    }),
    getPlaces: build.query<Place[], string>({
      query: q => ({url: '/places', params: {q}}),
      transformResponse: ({items}: {items: Place[]}) => items,
    }),
  }),
});

export const {useGetPlacesQuery, useGetVenuesQuery} = discoverApi;
