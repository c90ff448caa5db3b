import {useEffect, useState, useSyncExternalStore} from 'react';
import {Animated, AppState, Easing} from 'react-native';

import {useReducedMotion} from './useReducedMotion';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Moves from 0 to 1 and back, except when paused, in the background or under reduced motion. */
export function useOscillation(
  periodMs: number,
  isPaused = false,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(0));
  const isReducedMotion = useReducedMotion();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  const isRunning = !isPaused && !isReducedMotion && !isInBackground;

  useEffect(() => {
    if (!isRunning) {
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
  }, [isRunning, periodMs, value]);

  return value;
}
