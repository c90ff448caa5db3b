import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card, Divider, Icon, Text, useLayoutMode} from '../../components';
import type {QueueReview} from '../../features/browse/queueReview';
import {createThemedStyles, spacing} from '../../theme';
import {describeEstimate} from './queueNotices';

/** The wait and the cost, which the patron sees before confirming. */
export function QueueTerms({review}: {review: QueueReview}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {credits, balanceAfter, estimate} = review;
  const isPaid = credits > 0;

  return (
    <>
      <Card style={styles.card}>
        <TermRow
          label={t('browse.sheet.playsIn')}
          value={t(
            'browse.sheet.waitAndPosition',
            describeEstimate(estimate, t),
          )}
        />
        <Divider />
        <TermRow
          label={t('browse.sheet.cost')}
          value={
            isPaid ? t('common.credits', {count: credits}) : t('common.free')
          }
        />
        {balanceAfter !== null && (
          <>
            <Divider />
            <TermRow
              label={t('browse.sheet.balanceAfter')}
              value={t('common.credits', {count: balanceAfter})}
            />
          </>
        )}
      </Card>
      <View style={styles.footnote}>
        <Icon
          name={isPaid ? 'shield-check' : 'music-circle'}
          size={16}
          color="success"
        />
        <Text
          variant="caption"
          color="textSecondary"
          style={styles.footnoteText}>
          {t(isPaid ? 'browse.sheet.refundPromise' : 'browse.sheet.freeLimit')}
        </Text>
      </View>
    </>
  );
}

function TermRow({label, value}: {label: string; value: string}) {
  const styles = useStyles();
  const {isStacked} = useLayoutMode();

  return (
    <View accessible style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      <Text weight="bold" style={!isStacked && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 0,
    // The light theme's sheet is white, as its cards are.
    backgroundColor: isDark ? colors.surface : colors.background,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 14,
  },
  value: {flexGrow: 1, textAlign: 'right'},
  footnote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  footnoteText: {flexShrink: 1},
}));
