import {useState} from 'react';

import type {ApiError} from '../../api/errors';
import {useAppDispatch} from '../../store/hooks';
import {deleteAccount} from '../auth/signOutThunks';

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
