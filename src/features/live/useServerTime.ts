import {useEffect, useState} from 'react';

import {selectIsForeground} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {selectClockSample} from './connectionSlice';
import {selectLastContactMs} from './selectors';

const DEFAULT_INTERVAL_MS = 15_000;

/**
 * Returns the server's time in epoch milliseconds, updated every `intervalMs` in the foreground.
 * It counts from the last time that the server reported, so a wrong device clock has no effect.
 */
export function useServerTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const lastContactMs = useAppSelector(selectLastContactMs);
  const clockSample = useAppSelector(selectClockSample);
  const isForeground = useAppSelector(selectIsForeground);
  const [monotonicMs, setMonotonicMs] = useState(() => performance.now());

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const timer = setInterval(
      () => setMonotonicMs(performance.now()),
      intervalMs,
    );
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);

  const sinceContactMs = clockSample
    ? monotonicMs - clockSample.monotonicMs
    : 0;
  return lastContactMs + Math.max(0, sinceContactMs);
}
