import {baseApi} from '../../api/baseApi';
import type {CheckIn, VenueDetail} from '../../api/types';
import type {Coordinates} from '../../utils/geo';

export const venueApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getVenue: build.query<VenueDetail, string>({
      query: venueId => ({url: `/venues/${encodeURIComponent(venueId)}`}),
      providesTags: ['Venue'],
    }),
    checkIn: build.mutation<CheckIn, Coordinates & {venueId: string}>({
      query: data => ({url: '/checkins', method: 'POST', data}),
      // Also after a failure: a timed-out request may have succeeded, and a
      // refusal may mean that the venue has gone offline.
      invalidatesTags: ['Me', 'Live', 'Venue'],
    }),
  }),
});

export const {useGetVenueQuery} = venueApi;
