import {
  ActivityIndicator,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import {
  type ColorName,
  createThemedStyles,
  getToneTint,
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useTheme,
} from '../theme';
import {Icon, type IconName} from './Icon';
import {PressableScale} from './PressableScale';
import {Text} from './Text';
import {useLayoutMode} from './useLayoutMode';

export type ButtonVariant =
  'primary' | 'secondary' | 'tinted' | 'ghost' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
};

const labelColors: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accentText',
  ghost: 'textSecondary',
  danger: 'onAccent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  accessibilityHint,
  style,
}: Props) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {isStacked} = useLayoutMode();
  const isLarge = size === 'large';
  const labelColor = disabled ? 'textMuted' : labelColors[variant];
  const disabledStyle = isLarge ? styles.disabledLarge : styles.disabledSmall;

  return (
    <PressableScale
      aria-busy={loading}
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.touchTarget, style]}>
      <View
        style={[
          styles.body,
          styles[size],
          styles[variant],
          isStacked && styles.compact,
          disabled && variant !== 'ghost' && disabledStyle,
        ]}>
        {loading && (
          <ActivityIndicator aria-hidden color={colors[labelColor]} />
        )}
        {!loading && icon && !isStacked && (
          <Icon name={icon} size={isLarge ? 22 : 16} color={labelColor} />
        )}
        <Text
          variant="item"
          color={labelColor}
          align="center"
          maxFontSizeMultiplier={isLarge ? 2 : 1.4}
          style={[styles.label, !isLarge && styles.smallLabel]}>
          {label}
        </Text>
      </View>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: 'transparent',
  },
  large: {
    minHeight: 52,
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: {
    minHeight: 36,
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  compact: {paddingHorizontal: spacing.md},
  primary: {backgroundColor: colors.accent},
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
  },
  tinted: getToneTint(colors, 'accent'),
  ghost: {minHeight: MIN_TOUCH_TARGET},
  danger: {backgroundColor: colors.destructive},
  disabledLarge: {backgroundColor: colors.fill, borderColor: 'transparent'},
  disabledSmall: {backgroundColor: 'transparent', borderColor: colors.border},
  label: {flexShrink: 1},
  smallLabel: {fontSize: 14, lineHeight: 18},
}));
