import {useState} from 'react';

import type {ApiError} from '../../api/errors';
import {useAppDispatch} from '../../store/hooks';
import {deleteAccount} from '../auth/deleteAccount';
import {deliverUnfinishedPurchases} from '../credits/delivery';

type DeletionState =
  | {status: 'idle' | 'deleting' | 'balance_changed' | 'purchase_undelivered'}
  | {status: 'failed'; error: ApiError};

type AccountDeletion = {
  deletion: DeletionState;
  confirmDeletion: () => Promise<void>;
  resetDeletion: () => void;
};

export function useAccountDeletion(): AccountDeletion {
  const dispatch = useAppDispatch();
  const [deletion, setDeletion] = useState<DeletionState>({status: 'idle'});

  async function confirmDeletion(): Promise<void> {
    const isLossAccepted = deletion.status === 'purchase_undelivered';
    setDeletion({status: 'deleting'});

    // A receipt cannot be redeemed after the deletion, so a payment that the
    // confirmation did not state needs a confirmation of its own.
    const {creditedCount, undeliveredCount} = await dispatch(
      deliverUnfinishedPurchases(),
    );
    if (creditedCount > 0) {
      setDeletion({status: 'balance_changed'});
      return;
    }
    if (undeliveredCount > 0 && !isLossAccepted) {
      setDeletion({status: 'purchase_undelivered'});
      return;
    }

    const error = await dispatch(deleteAccount());
    if (error) {
      setDeletion({status: 'failed', error});
    }
  }

  return {
    deletion,
    confirmDeletion,
    resetDeletion: () => setDeletion({status: 'idle'}),
  };
}
