import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {LiveSnapshot, NowPlaying} from '../../api/types';
import {
  Artwork,
  BottomFade,
  Cover,
  Equalizer,
  Icon,
  PressableScale,
  Text,
} from '../../components';
import {findOwnRequest} from '../../features/live/snapshotQueries';
import {useLive} from '../../features/live/useLive';
import {usePlayback} from '../../features/live/usePlayback';
import {useServerTime} from '../../features/live/useServerTime';
import {estimateNextOwnRequest} from '../../features/live/waitEstimates';
import {type ColorName, createThemedStyles, radii, spacing} from '../../theme';
import {formatApproximateWait} from '../../utils/format';
import {ProgressBar} from './ProgressBar';

const ARTWORK_SIZE = 40;
const MAX_FONT_SCALE = 1.4;

type Props = {onPress: () => void};

export function MiniPlayer({onPress}: Props) {
  const {checkIn, snapshot, isStale} = useLive();

  return checkIn && snapshot?.online ? (
    <>
      <BottomFade />
      <MiniPlayerBar
        venueId={checkIn.venueId}
        venueName={checkIn.venueName}
        snapshot={snapshot}
        isStale={isStale}
        onPress={onPress}
      />
    </>
  ) : null;
}

type BarProps = Props & {
  venueId: string;
  venueName: string;
  snapshot: LiveSnapshot;
  isStale: boolean;
};

function getDetail(
  t: TFunction,
  {venueName, snapshot, isStale}: BarProps,
  serverTimeMs: number,
): {text: string; color: ColorName} {
  if (isStale) {
    return {text: t('live.miniPlayer.stale', {venueName}), color: 'credit'};
  }
  if (findOwnRequest(snapshot)?.status === 'playing') {
    return {
      text: t('live.miniPlayer.ownPlaying', {venueName}),
      color: 'accentText',
    };
  }
  const estimate = estimateNextOwnRequest(snapshot, serverTimeMs);
  if (estimate) {
    const wait = formatApproximateWait(estimate.waitSec);
    return {text: t('live.miniPlayer.ownWait', {wait}), color: 'accentText'};
  }
  const artist = snapshot.nowPlaying?.track.artist;
  return {
    text: artist
      ? t('live.miniPlayer.artistAtVenue', {artist, venueName})
      : venueName,
    color: 'textSecondary',
  };
}

function MiniPlayerBar(props: BarProps) {
  const {venueId, snapshot, isStale, onPress} = props;
  const {nowPlaying} = snapshot;
  const {t} = useTranslation();
  const styles = useStyles();
  const title = nowPlaying?.track.title ?? t('live.betweenTracks.title');
  const detail = getDetail(t, props, useServerTime());

  return (
    <PressableScale
      aria-label={t('live.miniPlayer.label', {title, detail: detail.text})}
      accessibilityHint={t('live.miniPlayer.hint')}
      onPress={onPress}
      style={styles.bar}>
      {nowPlaying ? (
        <Artwork track={nowPlaying.track} size={ARTWORK_SIZE} />
      ) : (
        <Cover id={venueId} size={ARTWORK_SIZE} />
      )}
      <View style={styles.text}>
        <Text
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </Text>
        <Text
          variant="caption"
          color={detail.color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail.text}
        </Text>
      </View>
      {isStale ? (
        <Icon name="cloud-off-outline" color="credit" />
      ) : (
        <Equalizer size={16} paused={!nowPlaying} />
      )}
      {nowPlaying && !isStale && (
        <MiniProgress key={nowPlaying.queueItemId} nowPlaying={nowPlaying} />
      )}
    </PressableScale>
  );
}

function MiniProgress({nowPlaying}: {nowPlaying: NowPlaying}) {
  const styles = useStyles();
  const {progress} = usePlayback(nowPlaying);

  return (
    <ProgressBar
      progress={progress}
      color="accentText"
      style={styles.progress}
    />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: 10,
    marginTop: 2,
    marginBottom: spacing.sm,
    padding: spacing.sm,
    paddingEnd: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 16px -10px ${colors.scrim}`,
  },
  text: {flex: 1},
  progress: {
    position: 'absolute',
    right: spacing.md,
    bottom: 0,
    left: spacing.md,
    height: 2,
    borderRadius: radii.pill,
  },
}));
