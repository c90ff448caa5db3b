import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {spacing, useTheme, withAlpha} from '../theme';

const FADE_HEIGHT = spacing.md;

/** Lies on top of a pinned bar, and fades out the content that scrolls under it. */
export function BottomFade() {
  const {colors} = useTheme();
  return (
    <LinearGradient
      colors={[withAlpha(colors.background, 0), colors.background]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    left: 0,
    right: 0,
    height: FADE_HEIGHT,
    pointerEvents: 'none',
  },
});
