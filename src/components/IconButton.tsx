import type {StyleProp, ViewStyle} from 'react-native';

import {createThemedStyles, MIN_TOUCH_TARGET, radii} from '../theme';
import {Icon, type IconName} from './Icon';
import {PressableScale} from './PressableScale';

type Props = {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** Omits the circle, for use inside a field or a banner. */
  plain?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  plain = false,
  style,
}: Props) {
  const styles = useStyles();

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.touchTarget, !plain && styles.circle, style]}>
      <Icon
        name={icon}
        size={plain ? 18 : 24}
        color={plain ? 'textMuted' : 'text'}
      />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  touchTarget: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
}));
