import {useLayoutEffect, useRef, useState} from 'react';
import {
  Animated,
  Easing,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';

import {useReducedMotion} from '../../components';

const TIMING = {
  duration: 320,
  easing: Easing.out(Easing.cubic),
  useNativeDriver: true,
};

type RowTransition = {
  style: Animated.WithAnimatedValue<ViewStyle>;
  onLayout: (event: LayoutChangeEvent) => void;
};

/**
 * Slides a row from its previous position, and fades in an item that is not yet in `shownIds`.
 * The list recycles rows, so a new `id` alone does not mean a new item.
 */
export function useRowTransition(
  id: string,
  position: number,
  shownIds: Set<string>,
): RowTransition {
  const isReducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));
  const [translateY] = useState(() => new Animated.Value(0));
  const previousRef = useRef({id, position});
  const heightRef = useRef(0);

  useLayoutEffect(() => {
    const previous = previousRef.current;
    const isNew = !shownIds.has(id);
    const offset =
      previous.id === id
        ? (previous.position - position) * heightRef.current
        : 0;
    previousRef.current = {id, position};
    shownIds.add(id);
    if (isReducedMotion || (!isNew && offset === 0)) {
      return;
    }

    opacity.setValue(isNew ? 0 : 1);
    translateY.setValue(offset);
    Animated.parallel([
      Animated.timing(opacity, {...TIMING, toValue: 1}),
      Animated.timing(translateY, {...TIMING, toValue: 0}),
    ]).start();
    return () => {
      // Setting a value stops its animation.
      opacity.setValue(1);
      translateY.setValue(0);
    };
  }, [id, isReducedMotion, opacity, position, shownIds, translateY]);

  return {
    style: {opacity, transform: [{translateY}]},
    onLayout: event => {
      heightRef.current = event.nativeEvent.layout.height;
    },
  };
}
