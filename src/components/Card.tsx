import type {ReactNode} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {
  createThemedStyles,
  getToneTint,
  radii,
  type Tone,
  useTheme,
} from '../theme';
import {PressableScale} from './PressableScale';

type CardProps = {
  children: ReactNode;
  tone?: Tone;
  /** Keeps the border and omits the fill. */
  outlined?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  tone,
  outlined = false,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const cardStyle = [
    styles.card,
    tone && getToneTint(colors, tone),
    outlined && styles.outlined,
    style,
  ];

  return onPress ? (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={cardStyle}>
      {children}
    </PressableScale>
  ) : (
    <View
      accessible={accessibilityLabel !== undefined}
      aria-label={accessibilityLabel}
      style={cardStyle}>
      {children}
    </View>
  );
}

export function Divider({style}: {style?: StyleProp<ViewStyle>}) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    padding: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outlined: {backgroundColor: 'transparent'},
  divider: {height: 1, backgroundColor: colors.border},
}));
