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
  const isCredited = status === 'succeeded';

  return (
    <View accessible style={styles.row}>
      <IconTile icon={CREDIT_ICON} tone={isCredited ? 'credit' : 'neutral'} />
      <View style={styles.text}>
        <Text variant="item">
          {t('common.credits', {count: purchase.credits})}
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatPastTime(purchase.createdAt, now)}
        </Text>
      </View>
      <View style={styles.amount}>
        {!isCredited && (
          <Tag
            label={t(`profile.purchases.status.${status}`)}
            tone={status === 'failed' ? 'danger' : 'neutral'}
          />
        )}
        {amountMinor !== null && currency !== null && (
          <Text weight="bold" color={isCredited ? 'text' : 'textMuted'} tabular>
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
