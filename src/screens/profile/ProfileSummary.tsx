import {LinearGradient} from 'expo-linear-gradient';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Me} from '../../api/types';
import {
  Button,
  Card,
  Coin,
  Skeleton,
  SkeletonGroup,
  Text,
} from '../../components';
import {radii, spacing, useTheme} from '../../theme';
import {formatMonthYear} from '../../utils/format';

const AVATAR_SIZE = 60;
const BALANCE_CARD_HEIGHT = 78;

type Props = {me: Me; isBuyDisabled: boolean; onBuyCredits: () => void};

export function ProfileSummary({me, isBuyDisabled, onBuyCredits}: Props) {
  const {t} = useTranslation();
  const {isDark} = useTheme();

  return (
    <View style={styles.summary}>
      <View style={styles.identity}>
        <Avatar displayName={me.displayName} />
        <View style={styles.identityText}>
          <Text role="heading" variant="title" numberOfLines={2}>
            {me.displayName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('profile.joined', {date: formatMonthYear(me.createdAt)})}
          </Text>
        </View>
      </View>
      <Card tone="credit" style={styles.balanceCard}>
        <View style={styles.balance}>
          <Coin size={36} />
          <View accessible style={styles.balanceText}>
            <Text variant="title">
              {t('common.credits', {count: me.creditBalance})}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t('profile.balance')}
            </Text>
          </View>
        </View>
        <Button
          label={t(
            me.creditBalance > 0 ? 'profile.buyMore' : 'profile.buyCredits',
          )}
          // Translucent blue turns grey over the light theme's amber.
          variant={isDark ? 'tinted' : 'secondary'}
          size="small"
          disabled={isBuyDisabled}
          onPress={onBuyCredits}
          style={styles.buyButton}
        />
      </Card>
    </View>
  );
}

export function ProfileSummarySkeleton() {
  return (
    <SkeletonGroup style={styles.summary}>
      <View style={styles.identity}>
        <Skeleton
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          radius={radii.pill}
        />
        <View style={[styles.identityText, styles.skeletonText]}>
          <Skeleton width="40%" height={20} />
          <Skeleton width="55%" height={12} />
        </View>
      </View>
      <Skeleton height={BALANCE_CARD_HEIGHT} radius={radii.card} />
    </SkeletonGroup>
  );
}

function Avatar({displayName}: {displayName: string}) {
  const {colors} = useTheme();
  // Destructuring takes a whole code point, where an index would split a surrogate pair.
  const [initial] = displayName.toLocaleUpperCase();

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.pinOnline, colors.accentViolet]}
      start={{x: 0, y: 0}}
      end={{x: 1, y: 1}}
      style={styles.avatar}>
      <Text variant="title" color="onAccent" allowFontScaling={false}>
        {initial}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 18},
  identity: {flexDirection: 'row', alignItems: 'center', gap: 14},
  identityText: {flex: 1},
  skeletonText: {gap: spacing.sm},
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  balanceCard: {
    minHeight: BALANCE_CARD_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.xs,
    columnGap: spacing.sm,
  },
  balance: {
    flexGrow: 100,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  // Fills its line when a narrow screen or large text wraps it below the balance.
  buyButton: {flexGrow: 1},
  balanceText: {flexShrink: 1},
});
