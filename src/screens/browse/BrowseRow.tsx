import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {Track} from '../../api/types';
import {Button, Text, TrackRow, useLayoutMode} from '../../components';
import {selectAttempt} from '../../features/browse/queueAttemptsSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {formatArtist} from '../../utils/format';
import {describeTrack} from './describeTrack';

export type QueueMarker = 'own' | 'queued' | 'playing';

type Props = {
  venueId: string;
  track: Track;
  marker: QueueMarker | undefined;
  credits: number;
  canAfford: boolean;
  disabled: boolean;
  onQueue: (track: Track) => void;
  onBuyCredits: (track: Track) => void;
};

export const BrowseRow = memo(function BrowseRow({
  venueId,
  track,
  marker,
  credits,
  canAfford,
  disabled,
  onQueue,
  onBuyCredits,
}: Props) {
  const {t} = useTranslation();
  const {isNarrow} = useLayoutMode();
  const attempt = useAppSelector(state =>
    selectAttempt(state, {venueId, trackId: track.id}),
  );
  // An unanswered attempt may have spent the last credit on this very track.
  const needsCredits = !canAfford && !attempt;
  const cost = t('common.credits', {count: credits});
  const isPaid = credits > 0;

  return (
    <TrackRow
      track={track}
      artworkSize={isNarrow ? 44 : undefined}
      subtitle={
        marker ? (
          <>
            <Text variant="caption" weight="bold" color="accentText">
              {t(`browse.row.${marker}`)}
            </Text>
            {` · ${formatArtist(track)}`}
          </>
        ) : (
          describeTrack(track)
        )
      }
      trailing={
        <Button
          size="small"
          variant="tinted"
          icon={isNarrow ? undefined : 'plus'}
          label={isPaid ? cost : t('browse.row.queue')}
          accessibilityLabel={
            isPaid
              ? t('browse.row.queuePaidLabel', {title: track.title, cost})
              : t('browse.row.queueFreeLabel', {title: track.title})
          }
          accessibilityHint={
            needsCredits ? t('browse.row.buyCreditsHint') : undefined
          }
          disabled={disabled}
          onPress={() => (needsCredits ? onBuyCredits(track) : onQueue(track))}
        />
      }
      style={styles.row}
    />
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.screen},
});
