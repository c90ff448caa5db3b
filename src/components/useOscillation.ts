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
): Animated.AnimatedInterpolation<number> {
  const [phase] = useState(() => new Animated.Value(0));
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
    // Only a loop of one timing repeats without the JavaScript thread.
    const animation = Animated.loop(
      Animated.timing(phase, {
        toValue: 1,
        duration: periodMs,
        easing: Easing.linear,
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => {
      animation.stop();
      // A native loop restarts from the value that it began with.
      phase.setValue(0);
    };
  }, [isRunning, periodMs, phase]);

  return phase.interpolate({inputRange: [0, 0.5, 1], outputRange: [0, 1, 0]});
}
