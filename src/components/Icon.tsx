import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {StyleProp, TextStyle} from 'react-native';

import {type ColorName, useTheme} from '../theme';

export type IconName = MaterialDesignIconsIconName;

export const CREDIT_ICON: IconName = 'star-four-points-circle';

type Props = {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
};

/** Hidden from screen readers: the control or text beside it has the label. */
export function Icon({name, size = 20, color = 'text', style}: Props) {
  const {colors} = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}
