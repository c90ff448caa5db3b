import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Purchase} from '../../api/types';
import {CREDIT_ICON, Tag, Text} from '../../components';
import {spacing} from '../../theme';
import {formatPastTime, formatPrice} from '../../utils/format';
import {IconTile} from './IconTile';

type Props = {item: Purchase; now: number};

export function PurchaseRow({item: purchase, now}: Props) {
  const {t} = useTranslation();
  const {amountMinor, currency, status} = purchase;
  const isRefunded = status === 'refunded';

  return (
    <View accessible style={styles.row}>
      <IconTile icon={CREDIT_ICON} tone={isRefunded ? 'neutral' : 'credit'} />
      <View style={styles.text}>
        <Text variant="item">
          {t('common.credits', {count: purchase.credits})}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatPastTime(purchase.createdAt, now)}
        </Text>
      </View>
      <View style={styles.amount}>
        {isRefunded && <Tag label={t('profile.purchases.refunded')} />}
        {amountMinor !== null && currency !== null && (
          <Text weight="bold" color={isRefunded ? 'textMuted' : 'text'} tabular>
            {formatPrice(amountMinor, currency)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: {flex: 1},
  amount: {alignItems: 'flex-end', gap: 2},
});
