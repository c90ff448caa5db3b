import {StyleSheet} from 'react-native';

import {Skeleton, SkeletonGroup, TrackRowSkeleton} from '../../components';
import {radii, spacing} from '../../theme';

export function BrowseSkeleton({rowCount}: {rowCount: number}) {
  return (
    <SkeletonGroup style={styles.rows}>
      {Array.from({length: rowCount}, (_, index) => (
        <TrackRowSkeleton
          key={index}
          trailing={<Skeleton width={88} height={36} radius={radii.pill} />}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rows: {flexShrink: 1, overflow: 'hidden', paddingHorizontal: spacing.screen},
});
