import {StyleSheet} from 'react-native';

import {Skeleton, SkeletonGroup, TrackRowSkeleton} from '../../components';
import {radii, spacing} from '../../theme';
import {NowPlayingLayout} from './NowPlayingLayout';
import {UP_NEXT_ARTWORK_SIZE} from './UpNextRow';

const ROW_POSITIONS = [1, 2, 3, 4];

export function LiveSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <NowPlayingLayout
        renderArtwork={size => (
          <Skeleton width={size} height={size} radius={radii.card} />
        )}
        progress={<Skeleton height={5} style={styles.progress} />}>
        <Skeleton width={110} height={13} style={styles.line} />
        <Skeleton width="75%" height={22} style={styles.line} />
        <Skeleton width="45%" height={13} style={styles.line} />
      </NowPlayingLayout>
      <Skeleton width={84} height={12} style={styles.sectionTitle} />
      {ROW_POSITIONS.map(position => (
        <TrackRowSkeleton
          key={position}
          artworkSize={UP_NEXT_ARTWORK_SIZE}
          trailing={<Skeleton width={40} height={12} />}
          style={styles.row}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {flex: 1, overflow: 'hidden', paddingHorizontal: spacing.sm},
  line: {marginVertical: spacing.xs},
  progress: {marginBottom: spacing.xxl},
  sectionTitle: {margin: spacing.md},
  row: {paddingHorizontal: spacing.md},
});
