import {useEffect} from 'react';

import {useServices} from '../../services/context';
import {selectIsOnlineInForeground} from '../../store/deviceSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {deliverUnfinishedPurchases} from './delivery';

/** Resends unfinished transactions on mount, foreground and reconnect, and when the store adds one. */
export function useDeliverPurchases(): void {
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const isActive = useAppSelector(selectIsOnlineInForeground);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    const deliverPurchases = () => void dispatch(deliverUnfinishedPurchases());
    deliverPurchases();
    return billing.subscribe(deliverPurchases);
  }, [billing, dispatch, isActive]);
}
