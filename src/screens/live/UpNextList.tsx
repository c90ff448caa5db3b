import {useScrollToTop} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {LiveSnapshot} from '../../api/types';
import {
  Card,
  Icon,
  List,
  type ListRef,
  SectionHeader,
  Text,
} from '../../components';
import {
  findOwnRequest,
  listUpNextEntries,
  type UpNextEntry,
} from '../../features/live/snapshotQueries';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/format';
import {NowPlayingCard} from './NowPlayingCard';
import {UpNextRow} from './UpNextRow';
import {WaitProvider} from './WaitLabel';

type Props = {venueId: string; snapshot: LiveSnapshot; isStale: boolean};

export function UpNextList({venueId, snapshot, isStale}: Props) {
  const {t} = useTranslation();
  const {activePlaylist, nowPlaying, queue} = snapshot;
  const entries = useMemo(() => listUpNextEntries(snapshot), [snapshot]);
  const [shownIds] = useState(() => new Set(queue.map(item => item.id)));
  const listRef = useRef<ListRef<UpNextEntry>>(null);
  useScrollToTop(listRef);

  const renderItem = useCallback(
    ({item}: {item: UpNextEntry}) => (
      <UpNextRow {...item} shownIds={shownIds} />
    ),
    [shownIds],
  );

  const header = (
    <>
      <NowPlayingCard
        venueId={venueId}
        nowPlaying={nowPlaying}
        isOwn={findOwnRequest(snapshot)?.status === 'playing'}
        isStale={isStale}
        isQueueEmpty={queue.length === 0}
      />
      <SectionHeader
        title={
          queue.length > 0
            ? t('live.upNext.titleWithCount', {
                total: formatCount(queue.length),
              })
            : t('live.upNext.title')
        }
        detail={activePlaylist?.name}
        style={[styles.inset, styles.sectionHeader]}
      />
    </>
  );

  return (
    <WaitProvider nowPlaying={nowPlaying} isStale={isStale}>
      <List
        ref={listRef}
        data={entries}
        keyExtractor={getEntryId}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={EmptyUpNext}
        contentContainerStyle={styles.content}
      />
    </WaitProvider>
  );
}

function getEntryId(entry: UpNextEntry): string {
  return entry.id;
}

function EmptyUpNext() {
  const {t} = useTranslation();

  return (
    <Card style={[styles.inset, styles.emptyCard]}>
      <Icon name="playlist-music" size={28} color="accentText" />
      <View style={styles.emptyText}>
        <Text variant="item">{t('live.upNext.emptyTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('live.upNext.emptyMessage')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // With the rows' own padding this makes the screen padding; a highlight extends into it.
  content: {paddingHorizontal: spacing.sm, paddingBottom: spacing.md},
  sectionHeader: {marginTop: spacing.xs},
  inset: {marginHorizontal: spacing.md},
  emptyCard: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  emptyText: {flex: 1},
});
