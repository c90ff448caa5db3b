import {useCallback} from 'react';

import type {LiveSnapshot, Me} from '../../api/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {liveApi} from './liveApi';
import {
  selectCheckIn,
  selectIsStale,
  selectSnapshot,
  selectSnapshotError,
} from './selectors';

type Live = {
  checkIn: Me['checkIn'];
  snapshot: LiveSnapshot | undefined;
  /** True while the device is offline or the connection is interrupted. */
  isStale: boolean;
  isError: boolean;
  error: unknown;
  refetch(): void;
};

/** Reads the state of the checked-in venue, which `useLiveSync` keeps current. */
export function useLive(): Live {
  const dispatch = useAppDispatch();
  const checkIn = useAppSelector(selectCheckIn);
  const snapshot = useAppSelector(selectSnapshot);
  const isStale = useAppSelector(selectIsStale);
  const error = useAppSelector(selectSnapshotError);
  const refetch = useCallback(() => {
    dispatch(liveApi.util.invalidateTags(['Live', 'Me']));
  }, [dispatch]);

  return {
    checkIn,
    snapshot,
    isStale,
    isError: error !== undefined,
    error,
    refetch,
  };
}
