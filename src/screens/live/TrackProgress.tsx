import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {NowPlaying} from '../../api/types';
import {Text} from '../../components';
import {usePlayback} from '../../features/live/usePlayback';
import {hasKnownDuration} from '../../features/live/waitEstimates';
import {createThemedStyles, radii} from '../../theme';
import {formatDuration} from '../../utils/format';
import {ProgressBar} from './ProgressBar';

const UNKNOWN_TIME = '-:--';

type Props = {nowPlaying: NowPlaying; isStale: boolean};

export function TrackProgress({nowPlaying, isStale}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {elapsedSec, progress} = usePlayback(nowPlaying);
  const {durationSec} = nowPlaying.track;
  const isDurationKnown = hasKnownDuration(nowPlaying.track);
  const wholeElapsedSec = Math.floor(elapsedSec);
  const elapsed = formatDuration(wholeElapsedSec);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('live.nowPlaying.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      aria-valuetext={
        isDurationKnown
          ? t('live.nowPlaying.progressValue', {
              elapsed,
              duration: formatDuration(durationSec),
            })
          : elapsed
      }>
      <ProgressBar
        progress={progress}
        color={isStale || !isDurationKnown ? 'textMuted' : 'text'}
        style={styles.bar}
      />
      <Times
        elapsed={elapsed}
        remaining={
          isDurationKnown
            ? t('live.nowPlaying.remaining', {
                duration: formatDuration(durationSec - wholeElapsedSec),
              })
            : UNKNOWN_TIME
        }
      />
    </View>
  );
}

/** Takes the height of `TrackProgress` between tracks. */
export function IdleProgress() {
  const styles = useStyles();

  return (
    <View aria-hidden>
      <View style={styles.bar} />
      <Times elapsed={UNKNOWN_TIME} remaining={UNKNOWN_TIME} />
    </View>
  );
}

function Times({elapsed, remaining}: {elapsed: string; remaining: string}) {
  const styles = useStyles();

  return (
    <View style={styles.times}>
      <Text variant="caption" color="textSecondary" tabular>
        {elapsed}
      </Text>
      <Text variant="caption" color="textSecondary" tabular>
        {remaining}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {height: 5, borderRadius: radii.pill, backgroundColor: colors.fill},
  times: {flexDirection: 'row', justifyContent: 'space-between', marginTop: 5},
}));
