import {useEffect, useState} from 'react';
import {
  Animated,
  Easing,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import {useReducedMotion} from '../../components';
import {PLAYBACK_TICK_MS} from '../../features/live/usePlayback';
import {type ColorName, useTheme} from '../../theme';

type Props = {
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
  style?: StyleProp<ViewStyle>;
};

/** Moves to each new value over one tick, so that the motion is continuous. */
export function ProgressBar({progress, color, style}: Props) {
  const {colors} = useTheme();
  const isReducedMotion = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(progress));

  useEffect(() => {
    const animation = Animated.timing(scaleX, {
      toValue: progress,
      duration: isReducedMotion ? 0 : PLAYBACK_TICK_MS,
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isReducedMotion, progress, scaleX]);

  return (
    <View style={[styles.track, style]}>
      <Animated.View
        style={[
          styles.fill,
          {backgroundColor: colors[color], transform: [{scaleX}]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {overflow: 'hidden'},
  fill: {flex: 1, transformOrigin: 'left'},
});
