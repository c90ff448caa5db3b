import {StyleSheet, View} from 'react-native';

import {Card, Skeleton, SkeletonGroup} from '../../components';
import {radii, spacing} from '../../theme';
import {ROW_COVER_SIZE} from './VenueRow';

const NAME_WIDTHS = ['70%', '55%', '80%', '60%', '72%'] as const;

export function VenueListSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width={120} height={12} style={styles.header} />
      {NAME_WIDTHS.map(nameWidth => (
        <Card key={nameWidth} style={styles.row}>
          <Skeleton
            width={ROW_COVER_SIZE}
            height={ROW_COVER_SIZE}
            radius={radii.cover}
          />
          <View style={styles.text}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width="45%" height={12} />
          </View>
          <Skeleton width={46} height={20} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: {gap: 10},
  header: {marginTop: spacing.md, marginBottom: 2},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: {flex: 1, gap: spacing.sm},
});
