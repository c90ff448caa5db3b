import {useState} from 'react';

import {useServices} from '../../services/context';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  type Delivery,
  type RefusalCode,
  selectDeliveredCredits,
  selectUndeliveredPackId,
} from './deliveriesSlice';
import {deliverTransaction, deliverUnfinishedPurchases} from './delivery';

const BUSY_STATUSES = ['paying', 'verifying', 'restoring'] as const;

export type Checkout =
  | {status: (typeof BUSY_STATUSES)[number]}
  | {status: 'idle' | 'pendingApproval' | 'cancelled' | 'failed'}
  | {status: 'nothingToRestore' | 'restoreFailed' | 'undelivered'}
  | {status: 'refused'; code: RefusalCode}
  | {status: 'succeeded'; credits: number};

type CheckoutControls = {
  checkout: Checkout;
  isBusy: boolean;
  buyPack: (packId: string, patronId: string) => Promise<void>;
  retryDelivery: () => Promise<void>;
  restorePurchases: () => Promise<void>;
};

/**
 * Runs the actions of Buy Credits. `succeeded` and `undelivered` are read from the
 * recorded deliveries, because an approval or a reconnect also causes them.
 */
export function useCheckout(): CheckoutControls {
  const dispatch = useAppDispatch();
  const {billing, crashReporter} = useServices();
  const undeliveredPackId = useAppSelector(selectUndeliveredPackId);
  const deliveredCredits = useAppSelector(selectDeliveredCredits);
  const [creditsDeliveredBeforeMount] = useState(deliveredCredits);
  const [lastAction, setLastAction] = useState<Checkout>({status: 'idle'});

  async function buyPack(packId: string, patronId: string): Promise<void> {
    setLastAction({status: 'paying'});
    const result = await billing.purchase(packId, patronId).catch(error => {
      crashReporter.recordError(error, 'billing');
      return {status: 'failed'} as const;
    });
    if (result.status !== 'purchased') {
      const {status} = result;
      setLastAction({
        status: status === 'pending' ? 'pendingApproval' : status,
      });
      return;
    }

    setLastAction({status: 'verifying'});
    const delivery = await dispatch(deliverTransaction(result.transaction));
    setLastAction(findRefusal([delivery]) ?? {status: 'idle'});
  }

  async function retryDelivery(): Promise<void> {
    setLastAction({status: 'verifying'});
    const {deliveries} = await dispatch(deliverUnfinishedPurchases());
    setLastAction(findRefusal(deliveries) ?? {status: 'idle'});
  }

  async function restorePurchases(): Promise<void> {
    setLastAction({status: 'restoring'});
    const {deliveries, isStoreAvailable, undeliveredCount} = await dispatch(
      deliverUnfinishedPurchases({includeRefused: true}),
    );
    const isComplete = isStoreAvailable && undeliveredCount === 0;
    const status = isComplete ? 'nothingToRestore' : 'restoreFailed';
    setLastAction(findRefusal(deliveries) ?? {status});
  }

  const isBusy = BUSY_STATUSES.some(status => status === lastAction.status);

  function deriveCheckout(): Checkout {
    const credits = deliveredCredits - creditsDeliveredBeforeMount;
    if (isBusy) {
      return lastAction;
    }
    if (credits > 0) {
      return {status: 'succeeded', credits};
    }
    return undeliveredPackId ? {status: 'undelivered'} : lastAction;
  }

  return {
    checkout: deriveCheckout(),
    isBusy,
    buyPack,
    retryDelivery,
    restorePurchases,
  };
}

function findRefusal(deliveries: Delivery[]): Checkout | undefined {
  return deliveries.find(delivery => delivery.status === 'refused');
}
