import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createThemedStyles, getToneTint, radii, spacing} from '../theme';
import {formatArtist} from '../utils/format';
import {Artwork, type ArtworkSource} from './Artwork';
import {getCoverRadius} from './cover/Cover';
import {Skeleton} from './Skeleton';
import {Text} from './Text';
import {useLayoutMode} from './useLayoutMode';

const DEFAULT_ARTWORK_SIZE = 52;

type TrackRowProps = {
  track: ArtworkSource & {title: string; artist: string};
  /** Defaults to the artist. */
  subtitle?: ReactNode;
  artworkSize?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function TrackRow({
  track,
  subtitle,
  artworkSize = DEFAULT_ARTWORK_SIZE,
  leading,
  trailing,
  highlighted = false,
  style,
}: TrackRowProps) {
  const styles = useStyles();
  const {isNarrow, isStacked} = useLayoutMode();

  return (
    <View style={[styles.row, style]}>
      {highlighted && <View style={styles.highlight} />}
      {leading}
      <Artwork track={track} size={artworkSize} />
      <View style={isStacked ? styles.stackedDetails : styles.details}>
        <View accessible style={!isStacked && styles.text}>
          <Text variant="item" numberOfLines={isNarrow ? 2 : 1}>
            {track.title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle ?? formatArtist(track)}
          </Text>
        </View>
        {isStacked ? (
          <View style={styles.stackedTrailing}>{trailing}</View>
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

type TrackRowSkeletonProps = {
  artworkSize?: number;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export function TrackRowSkeleton({
  artworkSize = DEFAULT_ARTWORK_SIZE,
  trailing,
  style,
}: TrackRowSkeletonProps) {
  const styles = useStyles();

  return (
    <View style={[styles.row, style]}>
      <Skeleton
        width={artworkSize}
        height={artworkSize}
        radius={getCoverRadius(artworkSize)}
      />
      <View style={[styles.text, styles.skeletonText]}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={11} />
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 9,
  },
  highlight: {
    ...getToneTint(colors, 'accent'),
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedDetails: {flex: 1, gap: 2},
  stackedTrailing: {alignItems: 'flex-start'},
  text: {flex: 1},
  skeletonText: {gap: spacing.sm},
}));
