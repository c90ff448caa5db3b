import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Animated,
  type DimensionValue,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';

import {radii, useTheme} from '../theme';
import {useOscillation} from './useOscillation';

const PULSE_PERIOD_MS = 1600;

type SkeletonGroupProps = {children: ReactNode; style?: StyleProp<ViewStyle>};

/** Pulses its skeletons together and reads as one element to screen readers. */
export function SkeletonGroup({children, style}: SkeletonGroupProps) {
  const {t} = useTranslation();
  const opacity = useOscillation(PULSE_PERIOD_MS).interpolate({
    inputRange: [0, 1],
    outputRange: [1, 0.5],
  });

  return (
    <Animated.View
      accessible
      aria-busy
      aria-label={t('common.loading')}
      role="progressbar"
      style={[style, {opacity}]}>
      {children}
    </Animated.View>
  );
}

type SkeletonProps = {
  width?: DimensionValue;
  height: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

export function Skeleton({
  width,
  height,
  radius = radii.tag,
  style,
}: SkeletonProps) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        {width, height, borderRadius: radius, backgroundColor: colors.fill},
        style,
      ]}
    />
  );
}
