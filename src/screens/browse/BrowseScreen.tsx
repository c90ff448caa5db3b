import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  EmptyState,
  ErrorState,
  OfflineState,
  Screen,
  SearchField,
} from '../../components';
import {useTrackList} from '../../features/browse/useTrackList';
import {useTrackSelection} from '../../features/browse/useTrackSelection';
import {useVenueSession} from '../../features/browse/useVenueSession';
import {useLive} from '../../features/live/useLive';
import type {RootStackScreenProps} from '../../navigation/types';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {BrowseBanner} from './BrowseBanner';
import {BrowseEmptyState} from './BrowseEmptyState';
import {BrowseHeader} from './BrowseHeader';
import {BrowseList} from './BrowseList';
import {BrowseSkeleton} from './BrowseSkeleton';
import {GenreChips} from './GenreChips';
import {QueueSheet} from './QueueSheet';

export function BrowseScreen({route}: RootStackScreenProps<'Browse'>) {
  const {venueId} = route.params;
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const live = useLive();
  const session = useVenueSession(venueId);
  const list = useTrackList(venueId);
  const selection = useTrackSelection(venueId);
  const {snapshot, endReason, balance} = session;

  function reloadScreen(): void {
    list.reload();
    live.refetch();
  }

  function renderTracks() {
    if (snapshot && list.tracks) {
      return list.tracks.length === 0 ? (
        <BrowseEmptyState list={list} onOpenLive={selection.openLive} />
      ) : (
        <BrowseList
          venueId={venueId}
          snapshot={snapshot}
          balance={balance}
          list={list}
          onQueue={selection.openSheet}
          onBuyCredits={selection.buyCreditsFor}
        />
      );
    }
    if (isOffline) {
      return <OfflineState message={t('browse.offlineEmptyMessage')} />;
    }
    if (list.hasLoadFailed || (!snapshot && live.isError)) {
      return (
        <ErrorState
          title={t('browse.loadFailedTitle')}
          error={list.error}
          onRetry={reloadScreen}
        />
      );
    }
    return <BrowseSkeleton rowCount={10} />;
  }

  return (
    <Screen avoidsKeyboard>
      <BrowseHeader venueId={venueId} session={session} list={list} />
      {endReason ? (
        <EmptyState
          title={t(`browse.refusal.${endReason}.title`)}
          message={t(`browse.refusal.${endReason}.message`)}
          action={{label: t('browse.backToLive'), onPress: selection.openLive}}
        />
      ) : (
        <>
          <View style={styles.filters}>
            <SearchField
              value={list.searchText}
              onChangeText={list.setSearchText}
              placeholder={t('browse.searchPlaceholder')}
              style={styles.search}
            />
            <GenreChips list={list} />
          </View>
          {snapshot && (
            <BrowseBanner snapshot={snapshot} balance={balance} list={list} />
          )}
          {renderTracks()}
        </>
      )}
      {selection.sheetTrack && (
        <QueueSheet
          key={selection.sheetTrack.id}
          venueId={venueId}
          track={selection.sheetTrack}
          visible={selection.isSheetOpen}
          onExit={selection.closeSheet}
          onClosed={selection.handleSheetClosed}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {gap: spacing.sm, paddingBottom: spacing.xs},
  search: {marginHorizontal: spacing.screen},
});
