import {useIsScreenVisible} from './useIsScreenVisible';

const REFRESH_INTERVAL_MS = 30_000;

/** Query options that load when the screen appears and poll until it is hidden. */
export function useRefreshOptions() {
  return {
    skip: !useIsScreenVisible(),
    pollingInterval: REFRESH_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  };
}
