import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {RequestRecord} from '../../api/types';
import {Card, Coin, Divider, Text, TrackRow} from '../../components';
import {sumRefundedCredits} from '../../features/live/announcements';
import {spacing} from '../../theme';
import {UP_NEXT_ARTWORK_SIZE} from './UpNextRow';

export function CancelledRequests({requests}: {requests: RequestRecord[]}) {
  const {t} = useTranslation();
  const refundedCredits = sumRefundedCredits(requests);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        {refundedCredits > 0 && <Coin size={28} />}
        <View style={styles.summaryText}>
          {refundedCredits > 0 && (
            <Text variant="item" color="credit">
              {t('live.refunded', {count: refundedCredits})}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t('live.venueOffline.cancelled', {count: requests.length})}
          </Text>
        </View>
      </View>
      <Divider style={styles.divider} />
      {requests.map(({id, track}) => (
        <TrackRow
          key={id}
          track={track}
          artworkSize={UP_NEXT_ARTWORK_SIZE}
          style={styles.row}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    marginTop: spacing.lg,
    marginHorizontal: -spacing.xs,
    paddingBottom: spacing.sm,
  },
  summary: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  summaryText: {flex: 1},
  divider: {marginTop: spacing.md, marginBottom: 6},
  row: {paddingVertical: 6},
});
