import type {StyleProp, ViewStyle} from 'react-native';

import {Skeleton, SkeletonGroup, TrackRowSkeleton} from '../../components';
import {ARTWORK_SIZE} from './RequestRow';

type Props = {rowCount: number; style?: StyleProp<ViewStyle>};

export function HistorySkeleton({rowCount, style}: Props) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({length: rowCount}, (_, index) => (
        <TrackRowSkeleton
          key={index}
          artworkSize={ARTWORK_SIZE}
          trailing={<Skeleton width={64} height={20} />}
        />
      ))}
    </SkeletonGroup>
  );
}
