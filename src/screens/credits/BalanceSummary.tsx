import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {Coin, Text} from '../../components';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/format';

const MIN_STACKED_WINDOW_HEIGHT = 780;

export function BalanceSummary({balance}: {balance: number}) {
  const {t} = useTranslation();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_WINDOW_HEIGHT;

  return (
    <View
      accessible
      aria-label={t('common.creditBalance', {count: balance})}
      style={[styles.summary, isStacked && styles.stackedSummary]}>
      <View style={[styles.amount, !isStacked && styles.inlineAmount]}>
        <Coin size={isStacked ? 68 : 36} />
        <Text variant="display" style={isStacked && styles.stackedBalance}>
          {formatCount(balance)}
        </Text>
      </View>
      <Text color="textSecondary" align="center">
        {t('credits.balanceCaption', {count: balance})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {alignItems: 'center', gap: 2},
  stackedSummary: {paddingTop: spacing.md, paddingBottom: spacing.md},
  amount: {alignItems: 'center', gap: 10},
  inlineAmount: {flexDirection: 'row'},
  stackedBalance: {fontSize: 48, lineHeight: 54},
});
