import {baseApi} from '../../api/baseApi';
import type {Page} from '../../api/pagination';
import type {LiveSnapshot, RequestRecord} from '../../api/types';
import {serverTimeReceived} from './connectionSlice';

export const liveApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getLive: build.query<LiveSnapshot, string>({
      query: venueId => ({url: `/venues/${venueId}/live`}),
      providesTags: ['Live'],
      onQueryStarted: (_venueId, {dispatch, queryFulfilled}) =>
        queryFulfilled.then(
          ({data}) => void dispatch(serverTimeReceived(data.serverTime)),
          // The cache entry holds the error.
          () => {},
        ),
    }),
    /** The first history page alone: the infinite query would refetch every loaded page. */
    getRecentRequests: build.query<Page<RequestRecord>, void>({
      query: () => ({url: '/me/requests'}),
      providesTags: ['Requests'],
    }),
    checkOut: build.mutation<null, void>({
      query: () => ({url: '/checkins/current', method: 'DELETE'}),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const {useCheckOutMutation} = liveApi;
