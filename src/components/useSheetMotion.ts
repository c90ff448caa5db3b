import {useCallback, useMemo, useState} from 'react';
import {Animated, Easing, useWindowDimensions} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

import {useReducedMotion} from './useReducedMotion';

const ENTER_DURATION_MS = 320;
const EXIT_DURATION_MS = 200;
const DRAG_ACTIVATION_DISTANCE = 10;
const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY_PER_SEC = 900;

/** Drives a sheet's offset below its resting position, by animation and by drag. */
export function useSheetMotion(isDraggable: boolean, onDismiss: () => void) {
  const {height: windowHeight} = useWindowDimensions();
  const isReducedMotion = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(windowHeight));

  /** `onFinished` is not called when another slide interrupts this one. */
  const slideTo = useCallback(
    (position: 'open' | 'closed', onFinished?: () => void) => {
      const isOpening = position === 'open';
      const duration = isOpening ? ENTER_DURATION_MS : EXIT_DURATION_MS;
      Animated.timing(translateY, {
        toValue: isOpening ? 0 : windowHeight,
        duration: isReducedMotion ? 0 : duration,
        easing: isOpening ? Easing.out(Easing.poly(4)) : Easing.in(Easing.quad),
        useNativeDriver: true,
      }).start(({finished}) => finished && onFinished?.());
    },
    [isReducedMotion, translateY, windowHeight],
  );

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('sheet-drag')
        .enabled(isDraggable)
        .runOnJS(true)
        .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
        .onUpdate(({translationY}) =>
          translateY.setValue(Math.max(0, translationY)),
        )
        .onEnd(({translationY, velocityY}, isCompleted) => {
          const isPastThreshold =
            translationY > DISMISS_DISTANCE ||
            velocityY > DISMISS_VELOCITY_PER_SEC;
          if (isCompleted && isPastThreshold) {
            onDismiss();
          } else {
            slideTo('open');
          }
        }),
    [isDraggable, onDismiss, slideTo, translateY],
  );

  const backdropOpacity = translateY.interpolate({
    inputRange: [0, windowHeight],
    outputRange: [1, 0],
    extrapolate: 'clamp',
  });

  return {backdropOpacity, dragGesture, slideTo, translateY};
}
