import {baseApi} from '../../api/baseApi';
import {cursorPageOptions, type Page} from '../../api/pagination';
import type {Me, Purchase, RequestRecord} from '../../api/types';

export const profileApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getMe: build.query<Me, void>({
      query: () => ({url: '/me'}),
      providesTags: ['Me'],
    }),
    getRequests: build.infiniteQuery<Page<RequestRecord>, void, string | null>({
      infiniteQueryOptions: cursorPageOptions,
      query: ({pageParam}) => ({
        url: '/me/requests',
        params: {cursor: pageParam},
      }),
      providesTags: ['Requests'],
    }),
    getPurchases: build.infiniteQuery<Page<Purchase>, void, string | null>({
      infiniteQueryOptions: cursorPageOptions,
      query: ({pageParam}) => ({
        url: '/me/purchases',
        params: {cursor: pageParam},
      }),
      providesTags: ['Purchases'],
    }),
  }),
});

/** Shows a confirmed check-in or check-out at once, even if the refetch of /me is slow or fails. */
export function updateCachedCheckIn(checkIn: Me['checkIn']) {
  return profileApi.util.updateQueryData('getMe', undefined, me => {
    me.checkIn = checkIn;
    me.currentCheckInId = checkIn?.id ?? null;
  });
}

export const {
  useGetMeQuery,
  useGetPurchasesInfiniteQuery,
  useGetRequestsInfiniteQuery,
} = profileApi;
