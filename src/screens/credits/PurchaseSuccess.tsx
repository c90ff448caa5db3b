import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Animated, ScrollView, View} from 'react-native';

import {
  announceMessage,
  Coin,
  COIN_COLOR,
  Icon,
  Text,
  triggerHaptic,
  useReducedMotion,
} from '../../components';
import {createThemedStyles, radii, spacing, withAlpha} from '../../theme';

const COIN_SIZE = 104;

type Props = {
  credits: number;
  /** Undefined until the new balance has loaded. */
  balance: number | undefined;
};

export function PurchaseSuccess({credits, balance}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isReducedMotion = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isReducedMotion ? 1 : 0.6));
  const title = t('credits.success.title', {count: credits});

  useEffect(() => {
    triggerHaptic('success');
    announceMessage(title);
  }, [title]);

  useEffect(() => {
    const animation = Animated.spring(scale, {
      toValue: 1,
      friction: 6,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Animated.View style={[styles.ring, {transform: [{scale}]}]}>
        <View style={styles.ring}>
          <View>
            <Coin size={COIN_SIZE} />
            <View style={styles.badge}>
              <Icon name="check-bold" size={20} color="background" />
            </View>
          </View>
        </View>
      </Animated.View>
      <Text
        role="heading"
        variant="display"
        align="center"
        style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.balance}>
        {balance !== undefined && t('common.creditBalance', {count: balance})}
      </Text>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xxl,
  },
  ring: {
    padding: 26,
    borderRadius: radii.pill,
    backgroundColor: withAlpha(COIN_COLOR, 0.1),
  },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  title: {marginTop: spacing.lg},
  balance: {minHeight: 21},
}));
