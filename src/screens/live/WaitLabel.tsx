import {createContext, type ReactNode, useContext} from 'react';
import {useTranslation} from 'react-i18next';

import type {NowPlaying} from '../../api/types';
import {Text} from '../../components';
import {useServerTime} from '../../features/live/useServerTime';
import {calculateRemainingSec} from '../../features/live/waitEstimates';
import {formatApproximateWait, formatWait} from '../../utils/format';

/** The seconds left of the current track, or null when a stale queue allows no estimate. */
const RemainingSecContext = createContext<number | null>(null);

type WaitProviderProps = {
  nowPlaying: NowPlaying | null;
  isStale: boolean;
  children: ReactNode;
};

/** Updates every `WaitLabel` from one timer, without re-rendering the rows around them. */
export function WaitProvider({
  nowPlaying,
  isStale,
  children,
}: WaitProviderProps) {
  const remainingSec = calculateRemainingSec(nowPlaying, useServerTime());

  return (
    <RemainingSecContext value={isStale ? null : remainingSec}>
      {children}
    </RemainingSecContext>
  );
}

type WaitLabelProps = {durationAheadSec: number; isOwn: boolean};

export function WaitLabel({durationAheadSec, isOwn}: WaitLabelProps) {
  const {t} = useTranslation();
  const remainingSec = useContext(RemainingSecContext);
  if (remainingSec === null) {
    return null;
  }
  const waitSec = remainingSec + durationAheadSec;

  return (
    <Text
      aria-label={t('live.upNext.wait', {wait: formatApproximateWait(waitSec)})}
      variant="caption"
      color={isOwn ? 'accentText' : 'textSecondary'}
      maxFontSizeMultiplier={1.4}
      tabular>
      {formatWait(waitSec)}
    </Text>
  );
}
