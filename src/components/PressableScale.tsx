import {useState} from 'react';
import {
  Animated,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {useReducedMotion} from './useReducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
};

/** Dims while pressed, and also shrinks unless motion is reduced. */
export function PressableScale({style, ...pressableProps}: Props) {
  const [pressProgress] = useState(() => new Animated.Value(0));
  const isReducedMotion = useReducedMotion();

  function animatePress(toValue: number, duration: number): void {
    Animated.timing(pressProgress, {
      toValue,
      duration,
      useNativeDriver: true,
    }).start();
  }

  function interpolatePress(pressedValue: number) {
    return pressProgress.interpolate({
      inputRange: [0, 1],
      outputRange: [1, pressedValue],
    });
  }

  return (
    <AnimatedPressable
      role={pressableProps.accessibilityRole ? undefined : 'button'}
      {...pressableProps}
      onPressIn={() => animatePress(1, 70)}
      onPressOut={() => animatePress(0, 160)}
      style={[
        style,
        {
          opacity: interpolatePress(0.78),
          transform: [{scale: interpolatePress(isReducedMotion ? 1 : 0.975)}],
        },
      ]}
    />
  );
}
