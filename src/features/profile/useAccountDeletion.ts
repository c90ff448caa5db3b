import {useState} from 'react';

import type {ApiError} from '../../api/errors';
import {useAppDispatch} from '../../store/hooks';
import {deleteAccount} from '../auth/signOutThunks';
import {deliverUnfinishedPurchases} from '../credits/delivery';

export type DeletionState =
  | {status: 'idle' | 'deleting' | 'balance_changed'}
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
    setDeletion({status: 'deleting'});

    // A receipt cannot be redeemed after the deletion, and the confirmation
    // did not state the credits that one adds now.
    const {creditedCount} = await dispatch(deliverUnfinishedPurchases());
    if (creditedCount > 0) {
      setDeletion({status: 'balance_changed'});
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
