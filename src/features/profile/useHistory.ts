import {useMemo} from 'react';

import type {Page} from '../../api/pagination';
import type {Purchase, RequestRecord} from '../../api/types';
import {
  useGetPurchasesInfiniteQuery,
  useGetRequestsInfiniteQuery,
} from './profileApi';

export type History<Item> = {
  /** Undefined until the first page has loaded. */
  items: Item[] | undefined;
  /** The failure of the latest request, while no retry is running. */
  error: unknown;
  hasNextPage: boolean;
  /** The time against which dates read "Today", in epoch milliseconds. */
  loadedAt: number;
  loadNextPage: () => void;
  reload: () => Promise<unknown>;
};

type HistoryQuery<Item> = {
  data?: {pages: Page<Item>[]};
  error?: unknown;
  fulfilledTimeStamp?: number;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => unknown;
  refetch: () => Promise<unknown>;
};

export function useRequestHistory(): History<RequestRecord> {
  return useHistory(useGetRequestsInfiniteQuery());
}

export function usePurchaseHistory(): History<Purchase> {
  return useHistory(useGetPurchasesInfiniteQuery());
}

function useHistory<Item>(query: HistoryQuery<Item>): History<Item> {
  const {data, hasNextPage, isFetching} = query;
  const items = useMemo(() => data?.pages.flatMap(page => page.items), [data]);

  return {
    items,
    error: isFetching ? undefined : query.error,
    hasNextPage,
    loadedAt: query.fulfilledTimeStamp ?? 0,
    loadNextPage() {
      if (hasNextPage && !isFetching) {
        query.fetchNextPage();
      }
    },
    reload: query.refetch,
  };
}
