import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  createThemedStyles,
  getToneTint,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
} from '../theme';
import {formatCount} from '../utils/format';
import {Coin} from './Coin';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

type Props = {balance: number; onPress?: () => void};

export function CreditBadge({balance, onPress}: Props) {
  const {t} = useTranslation();
  const styles = useStyles();
  const label = t('common.creditBalance', {count: balance});
  const badge = (
    <View style={styles.backdrop}>
      <View style={styles.badge}>
        <Coin size={17} />
        <Text
          weight="extraBold"
          color="credit"
          tabular
          maxFontSizeMultiplier={1.4}>
          {formatCount(balance)}
        </Text>
      </View>
    </View>
  );

  return onPress ? (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}>
      {badge}
    </PressableScale>
  ) : (
    <View accessible aria-label={label}>
      {badge}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  touchTarget: {minHeight: MIN_TOUCH_TARGET, justifyContent: 'center'},
  // The badge's tint is translucent, and turns grey over a blue screen tint.
  backdrop: {borderRadius: radii.pill, backgroundColor: colors.surface},
  badge: {
    ...getToneTint(colors, 'credit'),
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingStart: 10,
    paddingEnd: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
}));
