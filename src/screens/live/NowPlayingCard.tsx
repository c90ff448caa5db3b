import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {NowPlaying} from '../../api/types';
import {Artwork, Cover, Equalizer, Tag, Text} from '../../components';
import {selectConnectionStatus} from '../../features/live/connectionSlice';
import {useAppSelector} from '../../store/hooks';
import {createThemedStyles, radii, spacing} from '../../theme';
import {formatArtist} from '../../utils/format';
import {FadeIn} from './FadeIn';
import {NowPlayingLayout} from './NowPlayingLayout';
import {IdleProgress, TrackProgress} from './TrackProgress';

const STATUS_COLORS = {
  playing: 'accentText',
  idle: 'textSecondary',
  updating: 'textSecondary',
  stale: 'credit',
} as const;

type Props = {
  venueId: string;
  nowPlaying: NowPlaying | null;
  isOwn: boolean;
  isStale: boolean;
  isQueueEmpty: boolean;
};

export const NowPlayingCard = memo(function NowPlayingCard({
  venueId,
  nowPlaying,
  isOwn,
  isStale,
  isQueueEmpty,
}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const idleMessage = isQueueEmpty
    ? t('live.betweenTracks.emptyMessage')
    : t('live.betweenTracks.message');

  return (
    <FadeIn key={nowPlaying?.queueItemId}>
      <NowPlayingLayout
        renderArtwork={size => (
          <View style={[styles.artwork, isStale && styles.stale]}>
            {nowPlaying ? (
              <Artwork
                track={nowPlaying.track}
                size={size}
                radius={radii.card}
              />
            ) : (
              <Cover id={venueId} size={size} radius={radii.card} />
            )}
          </View>
        )}
        progress={
          nowPlaying ? (
            <TrackProgress nowPlaying={nowPlaying} isStale={isStale} />
          ) : (
            <IdleProgress />
          )
        }>
        <View style={styles.statusLine}>
          <StatusLabel isPlaying={nowPlaying !== null} isStale={isStale} />
          {isOwn && <Tag solid label={t('live.upNext.own')} />}
        </View>
        <Text variant="title" numberOfLines={2}>
          {nowPlaying ? nowPlaying.track.title : t('live.betweenTracks.title')}
        </Text>
        <Text color="textSecondary" numberOfLines={nowPlaying ? 1 : 2}>
          {nowPlaying ? formatArtist(nowPlaying.track) : idleMessage}
        </Text>
      </NowPlayingLayout>
    </FadeIn>
  );
});

function StatusLabel({
  isPlaying,
  isStale,
}: {
  isPlaying: boolean;
  isStale: boolean;
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isUpdating = useAppSelector(
    state => selectConnectionStatus(state) === 'connecting',
  );
  const currentState = isPlaying ? 'playing' : 'idle';
  const connectedState = isUpdating ? 'updating' : currentState;
  const state = isStale ? 'stale' : connectedState;
  const color = STATUS_COLORS[state];

  return (
    <View style={styles.statusLabel}>
      <Equalizer color={color} paused={state !== 'playing'} />
      <Text variant="overline" color={color} maxFontSizeMultiplier={1.4}>
        {t(`live.nowPlaying.status.${state}`)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  artwork: {
    borderRadius: radii.card,
    // The outline separates dark artwork from its own tint.
    boxShadow: `0 0 0 1px ${colors.border}, 0 16px 32px -10px ${colors.scrim}`,
  },
  stale: {opacity: 0.55},
  statusLine: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  statusLabel: {flexDirection: 'row', alignItems: 'center', gap: 7},
}));
