import {Fragment, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  Card,
  Divider,
  IconButton,
  type IconName,
  SectionHeader,
  Text,
} from '../../components';
import type {History} from '../../features/profile/useHistory';
import {selectIsOffline} from '../../store/deviceSlice';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import type {HistoryKind} from './historyKinds';
import {HistorySkeleton} from './HistorySkeleton';
import {IconTile} from './IconTile';

type RecentRowsProps<Item> = {kind: HistoryKind<Item>; history: History<Item>};

/** The newest rows of a history, with a link to all of them. */
export function HistorySection<Item extends {id: string}>({
  kind,
  history,
  onSeeAll,
}: RecentRowsProps<Item> & {onSeeAll: () => void}) {
  const {t} = useTranslation();
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: t(`${kind.keyPrefix}.seeAll`),
    onPress: onSeeAll,
  };

  return (
    <View>
      <SectionHeader
        title={t(`${kind.keyPrefix}.title`)}
        action={history.items?.length ? seeAllAction : undefined}
      />
      <Card style={styles.card}>
        <RecentRows kind={kind} history={history} />
      </Card>
    </View>
  );
}

function RecentRows<Item extends {id: string}>({
  kind: {keyPrefix, emptyIcon, recentRowCount, Row},
  history: {items, error, loadedAt, reload},
}: RecentRowsProps<Item>) {
  const {t} = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);

  if (items === undefined && isOffline) {
    return (
      <MessageRow
        icon="cloud-off-outline"
        message={t('profile.offlineHistory')}
      />
    );
  }
  if (items === undefined && error !== undefined) {
    return (
      <MessageRow
        icon="cloud-alert-outline"
        message={t(`${keyPrefix}.loadFailed`)}>
        <IconButton
          icon="refresh"
          accessibilityLabel={t('common.retry')}
          onPress={reload}
        />
      </MessageRow>
    );
  }
  if (items === undefined) {
    return <HistorySkeleton rowCount={recentRowCount} />;
  }
  if (items.length === 0) {
    return (
      <MessageRow
        icon={emptyIcon}
        title={t(`${keyPrefix}.emptyTitle`)}
        message={t(`${keyPrefix}.emptyMessage`)}
      />
    );
  }
  return items.slice(0, recentRowCount).map((item, index) => (
    <Fragment key={item.id}>
      {index > 0 && <Divider />}
      <Row item={item} now={loadedAt} />
    </Fragment>
  ));
}

type MessageRowProps = {
  icon: IconName;
  title?: string;
  message: string;
  children?: ReactNode;
};

function MessageRow({icon, title, message, children}: MessageRowProps) {
  return (
    <View style={styles.messageRow}>
      <IconTile icon={icon} tone={title ? 'accent' : 'neutral'} />
      <View accessible style={styles.messageText}>
        {title ? <Text variant="item">{title}</Text> : null}
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingVertical: 2},
  messageRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  messageText: {flex: 1},
});
