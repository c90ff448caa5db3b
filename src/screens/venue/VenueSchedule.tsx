import {Fragment, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {VenueDetail} from '../../api/types';
import {
  Card,
  Divider,
  Equalizer,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  Text,
  TextLink,
  useLayoutMode,
} from '../../components';
import {
  createScheduleRows,
  type ScheduleRow,
} from '../../features/venue/scheduleRows';
import {spacing} from '../../theme';
import {formatClockTime} from '../../utils/format';

const COLLAPSED_ROW_COUNT = 3;
const SKELETON_WIDTHS = [110, 80, 130] as const;

function SlotRow({time, playlistName, isPlaying}: ScheduleRow) {
  const {t} = useTranslation();
  const {isStacked} = useLayoutMode();
  const label = [time, playlistName, isPlaying && t('venue.schedule.playing')];
  return (
    <View
      accessible
      aria-label={label.filter(Boolean).join(', ')}
      style={[styles.row, isStacked && styles.stackedRow]}>
      <Text
        variant="caption"
        color="textSecondary"
        style={isStacked ? styles.stackedTime : styles.time}>
        {time}
      </Text>
      <Text weight="bold" numberOfLines={2} style={styles.playlist}>
        {playlistName}
      </Text>
      {isPlaying && <Equalizer />}
    </View>
  );
}

function ScheduleSkeleton() {
  return (
    <SkeletonGroup>
      {SKELETON_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.time}>
            <Skeleton width={70} height={12} />
          </View>
          <Skeleton width={width} height={14} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

function ScheduleError({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  return (
    <View style={styles.error}>
      <Text color="textSecondary">{t('venue.schedule.loadFailed')}</Text>
      <TextLink label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

type Props = {
  /** Undefined until the details have loaded. */
  detail: VenueDetail | undefined;
  isOffline: boolean;
  hasFailed: boolean;
  onRetry: () => void;
  nowMs: number;
};

export function VenueSchedule({
  detail,
  isOffline,
  hasFailed,
  onRetry,
  nowMs,
}: Props) {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = detail ? createScheduleRows(detail, nowMs) : [];
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const isInOtherTimeZone =
    detail !== undefined &&
    detail.upcomingSlots.length > 0 &&
    formatClockTime(nowMs, detail.timeZone) !== formatClockTime(nowMs);
  const toggleAction = {
    label: t(
      isExpanded ? 'venue.schedule.showFewer' : 'venue.schedule.showAll',
    ),
    onPress: () => setIsExpanded(!isExpanded),
  };

  function renderContent() {
    if (!detail && !isOffline) {
      return hasFailed ? (
        <ScheduleError onRetry={onRetry} />
      ) : (
        <ScheduleSkeleton />
      );
    }
    if (rows.length === 0) {
      return (
        <Text color="textSecondary" style={styles.message}>
          {t(detail ? 'venue.schedule.empty' : 'venue.schedule.unavailable')}
        </Text>
      );
    }
    return visibleRows.map((row, index) => (
      <Fragment key={row.id}>
        {index > 0 && <Divider />}
        <SlotRow {...row} />
      </Fragment>
    ));
  }

  return (
    <View>
      <SectionHeader
        title={t(
          isInOtherTimeZone
            ? 'venue.schedule.localTitle'
            : 'venue.schedule.title',
        )}
        action={rows.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
      />
      <Card style={styles.card}>{renderContent()}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg, paddingVertical: 0},
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stackedRow: {flexWrap: 'wrap', rowGap: 0},
  time: {width: '35%'},
  stackedTime: {width: '100%'},
  error: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  playlist: {flex: 1},
  message: {paddingVertical: 14},
});
