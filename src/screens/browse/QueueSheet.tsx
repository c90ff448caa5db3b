import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import type {Track} from '../../api/types';
import {
  announceMessage,
  Artwork,
  Banner,
  OfflineBanner,
  Sheet,
  Text,
} from '../../components';
import {isQueued, useQueueRequest} from '../../features/browse/useQueueRequest';
import type {SheetExit} from '../../features/browse/useTrackSelection';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {describeTrack} from './describeTrack';
import {QueueActions} from './QueueActions';
import {listNotices} from './queueNotices';
import {QueueSuccess} from './QueueSuccess';
import {QueueTerms} from './QueueTerms';

const COMPACT_WINDOW_HEIGHT = 700;
const MAX_LARGE_TITLE_LENGTH = 30;

type Props = {
  venueId: string;
  track: Track;
  visible: boolean;
  onExit: (exit: SheetExit) => void;
  onClosed: () => void;
};

export function QueueSheet({venueId, track, visible, onExit, onClosed}: Props) {
  const {t} = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hasLargeTitle =
    !isCompact && track.title.length <= MAX_LARGE_TITLE_LENGTH;
  const isOffline = useAppSelector(selectIsOffline);
  const request = useQueueRequest({venueId, trackId: track.id});
  const {step, isSending} = request;
  const notices = listNotices(request, t);

  const outcomeNotice =
    step.kind === 'review' || isSending ? undefined : notices[0];
  const announceOutcome = useEffectEvent(() => {
    if (outcomeNotice) {
      announceMessage(`${outcomeNotice.title}. ${outcomeNotice.message}`);
    }
  });
  // Keyed by the title, so that a ticking wait estimate is not read out again.
  useEffect(() => announceOutcome(), [outcomeNotice?.title]);

  return (
    <Sheet
      visible={visible}
      dismissible={!isSending}
      onDismiss={() => onExit('browse')}
      onClosed={onClosed}
      footer={
        <QueueActions request={request} isOffline={isOffline} onExit={onExit} />
      }>
      {notices[0] && isQueued(step) ? (
        <QueueSuccess track={track} notice={notices[0]} isCompact={isCompact} />
      ) : (
        <>
          <View style={styles.track}>
            <Artwork track={track} size={isCompact ? 60 : 84} />
            <View style={styles.trackText}>
              <Text
                role="heading"
                variant={hasLargeTitle ? 'title' : 'heading'}
                numberOfLines={2}>
                {track.title}
              </Text>
              <Text color="textSecondary" numberOfLines={2}>
                {describeTrack(track)}
              </Text>
            </View>
          </View>
          {isOffline && step.kind === 'review' && (
            <OfflineBanner message={t('browse.offlineMessage')} />
          )}
          {notices.map(notice => (
            <Banner key={notice.title} {...notice} />
          ))}
          {step.kind === 'review' && <QueueTerms review={step} />}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  trackText: {flex: 1, gap: 2},
});
