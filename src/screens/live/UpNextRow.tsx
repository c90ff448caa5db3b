import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, View} from 'react-native';

import {Tag, Text, TrackRow, useLayoutMode} from '../../components';
import type {UpNextEntry} from '../../features/live/snapshotQueries';
import {spacing} from '../../theme';
import {useRowTransition} from './useRowTransition';
import {WaitLabel} from './WaitLabel';

export const UP_NEXT_ARTWORK_SIZE = 44;

type Props = UpNextEntry & {shownIds: Set<string>};

export const UpNextRow = memo(function UpNextRow({
  id,
  track,
  position,
  isOwn,
  durationAheadSec,
  shownIds,
}: Props) {
  const {t} = useTranslation();
  const {isNarrow, isStacked} = useLayoutMode();
  const transition = useRowTransition(id, position, shownIds);
  // Beside a narrow title, the tag goes above the wait.
  const isTagInline = !isNarrow || isStacked;

  return (
    <Animated.View testID="up-next-row" {...transition}>
      <TrackRow
        track={track}
        artworkSize={UP_NEXT_ARTWORK_SIZE}
        highlighted={isOwn}
        leading={
          <Text
            variant="caption"
            color={isOwn ? 'accentText' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.4}
            tabular
            style={styles.position}>
            {position}
          </Text>
        }
        trailing={
          <View
            style={isTagInline ? styles.inlineDetails : styles.columnDetails}>
            {isOwn && <Tag solid label={t('live.upNext.own')} />}
            <WaitLabel durationAheadSec={durationAheadSec} isOwn={isOwn} />
          </View>
        }
        style={styles.row}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    marginBottom: 3,
  },
  position: {minWidth: 18, marginHorizontal: -3},
  inlineDetails: {flexDirection: 'row', alignItems: 'center', gap: 10},
  columnDetails: {alignItems: 'flex-end', gap: 2},
});
