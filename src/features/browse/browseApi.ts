import {baseApi} from '../../api/baseApi';
import {cursorPageOptions} from '../../api/pagination';
import type {Genre, QueueItem, TrackPage} from '../../api/types';

type TrackFilter = {
  venueId: string;
  query: string;
  genre: string | null;
};

type QueueRequest = {
  venueId: string;
  trackId: string;
  expectedCredits: number;
  idempotencyKey: string;
};

export const browseApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTracks: build.infiniteQuery<TrackPage, TrackFilter, string | null>({
      infiniteQueryOptions: cursorPageOptions,
      query: ({queryArg: {venueId, query, genre}, pageParam}) => ({
        url: `/venues/${venueId}/tracks`,
        params: {q: query || null, genre, cursor: pageParam},
      }),
      providesTags: ['Tracks'],
    }),
    getGenres: build.query<{items: Genre[]}, string>({
      query: venueId => ({url: `/venues/${venueId}/genres`}),
      providesTags: ['Genres'],
    }),
    createRequest: build.mutation<QueueItem, QueueRequest>({
      query: ({idempotencyKey, ...data}) => ({
        url: '/queue',
        method: 'POST',
        headers: {'Idempotency-Key': idempotencyKey},
        data,
      }),
      // A failure means the cache was out of date, or hides an accepted request.
      invalidatesTags: (_item, error) => {
        if (!error) {
          return ['Me', 'Requests'];
        }
        return error.code === 'track_unavailable'
          ? ['Live', 'Tracks', 'Genres']
          : ['Live', 'Me', 'Requests'];
      },
    }),
  }),
});

export const {useGetGenresQuery, useGetTracksInfiniteQuery} = browseApi;
