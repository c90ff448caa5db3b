import {type ReactNode, useEffect, useState} from 'react';
import {Animated, Easing, type StyleProp, type ViewStyle} from 'react-native';

import {useReducedMotion} from '../../components';

const DURATION_MS = 320;

type Props = {
  children: ReactNode;
  /** The vertical offset that the content slides in from. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
};

/** Fades its children in when it mounts. Change its `key` to run it again. */
export function FadeIn({children, offset = 0, style}: Props) {
  const isReducedMotion = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: isReducedMotion ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isReducedMotion, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [offset, 0],
  });

  return (
    <Animated.View
      style={[style, {opacity: progress, transform: [{translateY}]}]}>
      {children}
    </Animated.View>
  );
}
