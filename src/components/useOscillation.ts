import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';

import {useReducedMotion} from './useReducedMotion';

/** Moves from 0 to 1 and back until paused. Stays at 0 under reduced motion. */
export function useOscillation(
  periodMs: number,
  isPaused = false,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));
  const isReducedMotion = useReducedMotion();

  useEffect(() => {
    if (isPaused || isReducedMotion) {
      return;
    }
    const halfPeriod = {
      duration: periodMs / 2,
      easing: Easing.linear,
      isInteraction: false,
      useNativeDriver: true,
    };
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(value, {...halfPeriod, toValue: 1}),
        Animated.timing(value, {...halfPeriod, toValue: 0}),
      ]),
    );
    animation.start();
    return () => animation.stop();
  }, [isPaused, isReducedMotion, periodMs, value]);

  return value;
}
