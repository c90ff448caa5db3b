import {useState} from 'react';

import {useVisibleInterval} from './useVisibleInterval';

const TICK_INTERVAL_MS = 30_000;

/** Epoch milliseconds, for wording such as "Back tonight". */
export function useCurrentTime(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useVisibleInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
  return nowMs;
}
