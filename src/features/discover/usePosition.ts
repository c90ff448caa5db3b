import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  refreshPosition,
  selectLocationStatus,
  selectPosition,
} from './locationSlice';
import {useVisibleInterval} from './useVisibleInterval';

const POSITION_INTERVAL_MS = 5_000;

/**
 * Keeps the position current while the screen is visible. It polls, because the
 * library's iOS watch stops for good when check-in reads a single position.
 */
export function usePosition() {
  const dispatch = useAppDispatch();
  useVisibleInterval(() => dispatch(refreshPosition()), POSITION_INTERVAL_MS);

  return {
    position: useAppSelector(selectPosition),
    locationStatus: useAppSelector(selectLocationStatus),
  };
}
