import {StyleSheet, View} from 'react-native';

import {Skeleton, SkeletonGroup} from '../../components';
import {radii, spacing} from '../../theme';
import {useCoverHeight} from './VenueHero';

export function VenueSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={useCoverHeight() * 0.8} radius={0} />
      <View style={styles.content}>
        <Skeleton width={130} height={20} />
        <Skeleton width="70%" height={32} />
        <Skeleton width="50%" height={16} />
        <Skeleton height={66} radius={radii.card} style={styles.card} />
        <Skeleton height={140} radius={radii.card} style={styles.card} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: {flex: 1, overflow: 'hidden'},
  content: {gap: 10, padding: spacing.screen},
  card: {marginTop: spacing.md},
});
