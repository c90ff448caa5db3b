import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {type ColorName, MIN_TOUCH_TARGET} from '../theme';
import {PressableScale} from './PressableScale';
import {Text} from './Text';

export type Action = {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
};

type Props = Action & {color?: ColorName; style?: StyleProp<ViewStyle>};

export function TextLink({
  label,
  onPress,
  accessibilityLabel = label,
  color = 'accentText',
  style,
}: Props) {
  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.touchTarget, style]}>
      <Text variant="caption" weight="bold" color={color}>
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
  },
});
