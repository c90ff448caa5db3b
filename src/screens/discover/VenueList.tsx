import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Venue} from '../../api/types';
import {EmptyState, List, type ListRef, SectionHeader} from '../../components';
import type {Discover} from '../../features/discover/useDiscover';
import {
  createVenueListItems,
  type VenueListItem,
} from '../../features/discover/venueListItems';
import {spacing} from '../../theme';
import {DiscoverNotices} from './DiscoverNotices';
import type {EmptyStateContent} from './useEmptyState';
import {VenueListSkeleton} from './VenueListSkeleton';
import {VenueRow} from './VenueRow';

type Props = {
  discover: Discover;
  emptyState: EmptyStateContent | null;
  onOpenVenue: (venue: Venue) => void;
};

export function VenueList({discover, emptyState, onOpenVenue}: Props) {
  const {t} = useTranslation();
  const {areaVenues, focusKey, position, search, summaryContext, venues} =
    discover;
  const hasPosition = position !== null;
  const items = useMemo(
    () => createVenueListItems(venues, hasPosition),
    [venues, hasPosition],
  );
  const listRef = useRef<ListRef<VenueListItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [focusKey, search.query]);

  const notices = <DiscoverNotices discover={discover} />;

  if (items.length === 0) {
    return (
      <View style={styles.placeholder}>
        <View style={styles.content}>
          {notices}
          {!emptyState && <VenueListSkeleton />}
        </View>
        {emptyState && <EmptyState {...emptyState} />}
      </View>
    );
  }

  return (
    <List
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={({item}) =>
        item.type === 'header' ? (
          <SectionHeader
            title={t(`discover.sections.${item.id}`, {count: item.venueCount})}
          />
        ) : (
          <VenueRow
            venue={item.venue}
            context={summaryContext}
            onPress={onOpenVenue}
          />
        )
      }
      ListHeaderComponent={notices}
      refreshing={areaVenues.isRefreshing}
      onRefresh={areaVenues.refresh}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {flex: 1, overflow: 'hidden'},
  content: {paddingHorizontal: spacing.screen, paddingBottom: spacing.sm},
});
