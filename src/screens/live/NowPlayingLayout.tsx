import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {useLayoutMode} from '../../components';
import {spacing} from '../../theme';

/** Shorter windows put the artwork beside the title, so that Up Next stays in view. */
const MIN_STACKED_HEIGHT = 720;
const COMPACT_ARTWORK_SIZE = 100;
const LARGE_TEXT_ARTWORK_SIZE = 72;
const MAX_ARTWORK_SIZE = 300;
/** The height of everything but the artwork, with three rows of Up Next. */
const RESERVED_HEIGHT = 634;
const MIN_STACKED_ARTWORK_SIZE = 168;

function calculateLayout(
  height: number,
  hasLargeText: boolean,
): {
  isCompact: boolean;
  artworkSize: number;
} {
  if (hasLargeText) {
    return {isCompact: true, artworkSize: LARGE_TEXT_ARTWORK_SIZE};
  }
  if (height < MIN_STACKED_HEIGHT) {
    return {isCompact: true, artworkSize: COMPACT_ARTWORK_SIZE};
  }
  const artworkSize = Math.min(
    Math.max(height - RESERVED_HEIGHT, MIN_STACKED_ARTWORK_SIZE),
    MAX_ARTWORK_SIZE,
  );
  return {isCompact: false, artworkSize};
}

type Props = {
  renderArtwork: (size: number) => ReactNode;
  /** The label, title and artist. */
  children: ReactNode;
  progress: ReactNode;
};

/** Shared by the card and its skeleton, so that nothing moves when the content loads. */
export function NowPlayingLayout({renderArtwork, children, progress}: Props) {
  const {isCompact, artworkSize} = calculateLayout(
    useWindowDimensions().height,
    useLayoutMode().isStacked,
  );

  return (
    <View style={styles.card}>
      <View style={isCompact ? styles.row : styles.column}>
        <View style={styles.artwork}>{renderArtwork(artworkSize)}</View>
        <View style={[styles.details, isCompact && styles.compactDetails]}>
          {children}
        </View>
      </View>
      {progress}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  column: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  artwork: {alignSelf: 'center'},
  details: {gap: 1},
  compactDetails: {flex: 1},
});
