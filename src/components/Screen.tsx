import {LinearGradient} from 'expo-linear-gradient';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {type Edge, useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles, spacing, useTheme, withAlpha} from '../theme';
import {BottomFade} from './BottomFade';

type Props = {
  children: ReactNode;
  /** The vertical edges to keep clear of system bars. */
  edges?: readonly Edge[];
  /** A `#RRGGBB` color that fades down from the top of the screen. */
  tint?: string;
  /** The main actions, pinned below the content. */
  footer?: ReactNode;
  /** Shrinks the content above the keyboard, which an edge-to-edge Android window does not do. */
  avoidsKeyboard?: boolean;
};

export function Screen({
  children,
  edges = ['top'],
  tint,
  footer,
  avoidsKeyboard = false,
}: Props) {
  const styles = useStyles();
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {tint ? (
        <LinearGradient
          colors={[withAlpha(tint, isDark ? 0.3 : 0.26), withAlpha(tint, 0)]}
          style={styles.tint}
        />
      ) : null}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={avoidsKeyboard}
        style={styles.content}>
        <View style={styles.content}>{children}</View>
      </KeyboardAvoidingView>
      {footer ? (
        <View style={styles.footer}>
          <BottomFade />
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  tint: {position: 'absolute', top: 0, left: 0, right: 0, height: '58%'},
  content: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
