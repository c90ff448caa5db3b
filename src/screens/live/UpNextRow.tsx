import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, StyleSheet, useWindowDimensions, View} from 'react-native';

import {Tag, Text, TrackRow} from '../../components';
import type {UpNextEntry} from '../../features/live/snapshotQueries';
import {spacing} from '../../theme';
import {useRowTransition} from './useRowTransition';
import {WaitLabel} from './WaitLabel';

export const UP_NEXT_ARTWORK_SIZE = 44;

/** Below this width, in points at normal font scale, the tag goes above the wait to leave room for the title. */
const MIN_WIDTH_FOR_INLINE_TAG = 375;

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
  const {width, fontScale} = useWindowDimensions();
  const transition = useRowTransition(id, position, shownIds);
  const isTagInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_TAG;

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
            style={isTagInline ? styles.inlineDetails : styles.stackedDetails}>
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
    marginBottom: 2,
  },
  position: {minWidth: 18, marginHorizontal: -3},
  inlineDetails: {flexDirection: 'row', alignItems: 'center', gap: 10},
  stackedDetails: {alignItems: 'flex-end', gap: 2},
});
