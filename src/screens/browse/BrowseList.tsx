import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {LiveSnapshot, Track} from '../../api/types';
import {Banner, List, type ListRef} from '../../components';
import {
  getRequestCredits,
  isFreeLimitReached,
} from '../../features/browse/queueRules';
import type {TrackList} from '../../features/browse/useTrackList';
import {
  getOwnTrackIds,
  getQueuedTrackIds,
} from '../../features/live/snapshotQueries';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {BrowseRow, type QueueMarker} from './BrowseRow';
import {BrowseSkeleton} from './BrowseSkeleton';

type Props = {
  venueId: string;
  snapshot: LiveSnapshot;
  balance: number;
  list: TrackList;
  onQueue: (track: Track) => void;
  onBuyCredits: (track: Track) => void;
};

/** Keyed by track id. A later assignment takes precedence. */
function getQueueMarkers(snapshot: LiveSnapshot): Map<string, QueueMarker> {
  const markers = new Map<string, QueueMarker>();
  getQueuedTrackIds(snapshot).forEach(id => markers.set(id, 'queued'));
  getOwnTrackIds(snapshot).forEach(id => markers.set(id, 'own'));
  if (snapshot.nowPlaying) {
    markers.set(snapshot.nowPlaying.track.id, 'playing');
  }
  return markers;
}

export function BrowseList({
  venueId,
  snapshot,
  balance,
  list,
  onQueue,
  onBuyCredits,
}: Props) {
  const insets = useSafeAreaInsets();
  const isOffline = useAppSelector(selectIsOffline);
  const listRef = useRef<ListRef<Track>>(null);
  const markers = useMemo(() => getQueueMarkers(snapshot), [snapshot]);
  const credits = getRequestCredits(snapshot.mode);
  const isQueueingDisabled = isOffline || isFreeLimitReached(snapshot);
  const playlistId = snapshot.activePlaylist?.id;

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [list.query, list.genre, playlistId]);

  return (
    <List
      ref={listRef}
      testID="track-list"
      data={list.tracks}
      keyExtractor={track => track.id}
      renderItem={({item: track}) => (
        <BrowseRow
          venueId={venueId}
          track={track}
          marker={markers.get(track.id)}
          credits={credits}
          canAfford={balance >= credits}
          disabled={isQueueingDisabled}
          onQueue={onQueue}
          onBuyCredits={onBuyCredits}
        />
      )}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1.5}
      ListFooterComponent={<NextPageStatus list={list} />}
      contentContainerStyle={{paddingBottom: insets.bottom + spacing.md}}
    />
  );
}

function NextPageStatus({list}: {list: TrackList}) {
  const {t} = useTranslation();

  if (list.isLoadingNextPage) {
    return <BrowseSkeleton rowCount={3} />;
  }
  if (!list.hasNextPageFailed) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      title={t('browse.nextPageFailedTitle')}
      action={{label: t('common.retry'), onPress: list.loadNextPage}}
      style={styles.nextPageError}
    />
  );
}

const styles = StyleSheet.create({
  nextPageError: {marginHorizontal: spacing.screen, marginTop: spacing.sm},
});
