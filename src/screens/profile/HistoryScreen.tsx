import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {
  Banner,
  Divider,
  EmptyState,
  ErrorState,
  List,
  OfflineBanner,
  Screen,
  ScreenHeader,
} from '../../components';
import type {History} from '../../features/profile/useHistory';
import {getErrorMessage} from '../../i18n';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import type {HistoryKind} from './historyKinds';
import {HistorySkeleton} from './HistorySkeleton';

type HistoryListProps<Item> = {kind: HistoryKind<Item>; history: History<Item>};

export function HistoryScreen<Item extends {id: string}>({
  kind,
  history,
  onBack,
}: HistoryListProps<Item> & {onBack: () => void}) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <Screen>
      <ScreenHeader
        title={t(`${kind.keyPrefix}.historyTitle`)}
        onBack={onBack}
      />
      {isOffline && history.items !== undefined && (
        <OfflineBanner
          message={t('profile.offlineMessage')}
          style={styles.offlineBanner}
        />
      )}
      <HistoryList kind={kind} history={history} />
    </Screen>
  );
}

function HistoryList<Item extends {id: string}>({
  kind: {keyPrefix, emptyIcon, Row},
  history,
}: HistoryListProps<Item>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {items, error, loadedAt} = history;

  if (items === undefined && error !== undefined) {
    return (
      <ErrorState
        title={t(`${keyPrefix}.loadFailed`)}
        error={error}
        onRetry={history.reload}
      />
    );
  }
  if (items === undefined) {
    return <HistorySkeleton rowCount={8} style={styles.list} />;
  }
  if (items.length === 0) {
    return (
      <EmptyState
        icon={emptyIcon}
        title={t(`${keyPrefix}.emptyTitle`)}
        message={t(`${keyPrefix}.emptyMessage`)}
      />
    );
  }
  return (
    <List
      testID="history-list"
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => <Row item={item} now={loadedAt} />}
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={
        <View style={{paddingBottom: insets.bottom + spacing.lg}}>
          <NextPageStatus history={history} />
        </View>
      }
      onEndReached={history.loadNextPage}
      contentContainerStyle={styles.list}
    />
  );
}

function RowSeparator() {
  return <Divider />;
}

function NextPageStatus({history}: {history: History<unknown>}) {
  const {t} = useTranslation();

  if (!history.hasNextPage) {
    return null;
  }
  if (history.error === undefined) {
    return <HistorySkeleton rowCount={2} />;
  }
  return (
    <Banner
      tone="danger"
      title={t('profile.nextPageFailed')}
      message={getErrorMessage(history.error)}
      action={{label: t('common.retry'), onPress: history.loadNextPage}}
      style={styles.nextPageBanner}
    />
  );
}

const styles = StyleSheet.create({
  offlineBanner: {marginHorizontal: spacing.screen, marginBottom: spacing.sm},
  list: {paddingHorizontal: spacing.screen},
  nextPageBanner: {marginTop: spacing.sm},
});
