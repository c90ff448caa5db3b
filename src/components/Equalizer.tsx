import {Animated, StyleSheet, View} from 'react-native';

import {type ColorName, useTheme} from '../theme';
import {useOscillation} from './useOscillation';

const PERIOD_MS = 2200;
const KEYFRAME_TIMES = [0, 0.25, 0.5, 0.75, 1];
/** One row per bar: its height at each keyframe, as a fraction of `size`. */
const BAR_KEYFRAMES = [
  [0.55, 0.95, 0.4, 0.75, 0.3],
  [1, 0.45, 0.85, 0.35, 0.9],
  [0.4, 0.8, 0.55, 1, 0.5],
  [0.75, 0.3, 0.95, 0.5, 0.8],
];

type Props = {
  size?: number;
  color?: ColorName;
  paused?: boolean;
};

export function Equalizer({
  size = 14,
  color = 'accentText',
  paused = false,
}: Props) {
  const {colors} = useTheme();
  const progress = useOscillation(PERIOD_MS, paused);
  const barWidth = size * 0.19;
  const barStyle = {
    width: barWidth,
    height: size,
    borderRadius: barWidth / 2,
    backgroundColor: colors[color],
  };

  return (
    <View aria-hidden style={[styles.bars, {gap: size * 0.12}]}>
      {BAR_KEYFRAMES.map((heights, index) => {
        const scaleY = progress.interpolate({
          inputRange: KEYFRAME_TIMES,
          outputRange: heights,
        });
        return (
          <Animated.View
            key={index}
            style={[styles.bar, barStyle, {transform: [{scaleY}]}]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {flexDirection: 'row'},
  bar: {transformOrigin: 'bottom'},
});
