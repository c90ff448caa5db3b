import {useEffect, useEffectEvent} from 'react';

import {useIsScreenVisible} from './useIsScreenVisible';

/** Runs `callback` when the screen appears, then on an interval until it is hidden. */
export function useVisibleInterval(callback: () => void, intervalMs: number) {
  const isVisible = useIsScreenVisible();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    runCallback();
    const timer = setInterval(runCallback, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isVisible]);
}
