import {useState} from 'react';

import {useAppDispatch} from '../../store/hooks';
import {updateCachedCheckIn} from '../profile/profileApi';
import {useCheckOutMutation} from './liveApi';

export type CheckOut = {
  isConfirming: boolean;
  isLoading: boolean;
  error: unknown;
  start(): void;
  confirm(): Promise<void>;
  cancel(): void;
};

export function useCheckOut(): CheckOut {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const [checkOut, {isLoading, error, reset}] = useCheckOutMutation();

  async function confirm(): Promise<void> {
    const result = await checkOut();
    if (result.error) {
      return;
    }
    setIsConfirming(false);
    dispatch(updateCachedCheckIn(null));
  }

  return {
    isConfirming,
    isLoading,
    error,
    start() {
      reset();
      setIsConfirming(true);
    },
    confirm,
    cancel: () => setIsConfirming(false),
  };
}
