import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {LiveSnapshot} from '../../api/types';
import {Banner, type BannerProps, CREDIT_ICON} from '../../components';
import {
  getRequestCredits,
  isFreeLimitReached,
} from '../../features/browse/queueRules';
import {usePlaylistChange} from '../../features/browse/usePlaylistChange';
import type {TrackList} from '../../features/browse/useTrackList';
import {
  findOwnRequest,
  type OwnRequest,
} from '../../features/live/snapshotQueries';
import {useServerTime} from '../../features/live/useServerTime';
import {estimateQueuedItem} from '../../features/live/waitEstimates';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {formatApproximateWait} from '../../utils/format';

type Props = {snapshot: LiveSnapshot; balance: number; list: TrackList};

/** The one most important thing to know about the list, if there is any. */
export function BrowseBanner({snapshot, balance, list}: Props) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const serverTimeMs = useServerTime();
  const {newPlaylist, acknowledge} = usePlaylistChange(snapshot.activePlaylist);

  function describeOwnRequest({
    queueItemId,
    track: {title},
  }: OwnRequest): string {
    const estimate = estimateQueuedItem(snapshot, queueItemId, serverTimeMs);
    return estimate
      ? t('browse.alreadyQueued.pending', {
          title,
          wait: formatApproximateWait(estimate.waitSec),
        })
      : t('browse.alreadyQueued.playing', {title});
  }

  function selectBanner(): BannerProps | null {
    if (isOffline) {
      // Without rows, the list's own empty state says so.
      return list.tracks
        ? {
            tone: 'warning',
            icon: 'cloud-off-outline',
            title: t('common.offlineTitle'),
            message: t('browse.offlineMessage'),
          }
        : null;
    }
    if (list.hasLoadFailed && list.tracks) {
      return {
        tone: 'warning',
        title: t('browse.refreshFailedTitle'),
        action: {label: t('common.retry'), onPress: list.reload},
      };
    }
    const ownRequest = findOwnRequest(snapshot);
    if (ownRequest && isFreeLimitReached(snapshot)) {
      return {
        tone: 'info',
        icon: 'check-circle',
        title: t('browse.alreadyQueued.title'),
        message: describeOwnRequest(ownRequest),
      };
    }
    if (newPlaylist) {
      return {
        tone: 'info',
        icon: 'playlist-music',
        title: t('browse.playlistChanged.title'),
        message: t('browse.playlistChanged.message', {name: newPlaylist.name}),
        onDismiss: acknowledge,
      };
    }
    if (balance < getRequestCredits(snapshot.mode)) {
      return {
        tone: 'warning',
        icon: CREDIT_ICON,
        title: t('browse.noCredits.title'),
        message: t('browse.noCredits.message'),
      };
    }
    return null;
  }

  const banner = selectBanner();
  return (
    banner && <Banner {...banner} messageLineCount={2} style={styles.banner} />
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.screen, marginVertical: spacing.xs},
});
