import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import type {Me, Purchase, RequestRecord} from '../../api/types';
import {useGetMeQuery} from './profileApi';
import {
  type History,
  usePurchaseHistory,
  useRequestHistory,
} from './useHistory';

type Profile = {
  me: Me | undefined;
  error: unknown;
  requests: History<RequestRecord>;
  purchases: History<Purchase>;
  /** True during a `refreshProfile`, and not during automatic refetches. */
  isRefreshing: boolean;
  refreshProfile: () => Promise<void>;
};

export function useProfile(): Profile {
  const {data: me, error, isFetching, refetch: reloadMe} = useGetMeQuery();
  const requests = useRequestHistory();
  const purchases = usePurchaseHistory();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const {reload: reloadRequests} = requests;
  const {reload: reloadPurchases} = purchases;
  const reloadAll = useCallback(
    () => Promise.all([reloadMe(), reloadRequests(), reloadPurchases()]),
    [reloadMe, reloadPurchases, reloadRequests],
  );

  // After check-out no socket reports what happens to requests that are still queued.
  useFocusEffect(
    useCallback(() => {
      reloadAll();
    }, [reloadAll]),
  );

  async function refreshProfile(): Promise<void> {
    setIsRefreshing(true);
    await reloadAll();
    setIsRefreshing(false);
  }

  return {
    me,
    error: isFetching ? undefined : error,
    requests,
    purchases,
    isRefreshing,
    refreshProfile,
  };
}
