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

export const {
  useGetMeQuery,
  useGetPurchasesInfiniteQuery,
  useGetRequestsInfiniteQuery,
} = profileApi;
